import { useState, type ReactElement } from 'react';

import { NameSheet } from '@/components/editing/name-sheet';
import { useServices } from '@/hooks/use-services';
import type { SheetController } from '@/hooks/use-sheet';
import { getBlankServeAt } from '@/lib/dinner-list';
import { acceptEdit, type EditResult } from '@/lib/editing';

import { ServingTimeRow } from './serving-time-row';

type NewDinnerSheetProps = {
  controller: SheetController;
  /** Runs after the sheet has closed. */
  onCreate: (name: string, serveAt: number) => void;
};

/** Asks for the name and time of a dinner without dishes. Mount it only while `controller.isVisible`. */
export function NewDinnerSheet({ controller, onCreate }: NewDinnerSheetProps): ReactElement {
  const { clock } = useServices();
  const [defaultServeAt] = useState(() => getBlankServeAt(clock.now()));
  const [serveAt, setServeAt] = useState(defaultServeAt);

  function handleSubmit(name: string): EditResult<string> {
    controller.close(() => onCreate(name, serveAt));
    return acceptEdit(name);
  }

  return (
    <NameSheet
      controller={controller}
      title="New dinner"
      label="Dinner name"
      initialName="Family dinner"
      submitLabel="Choose dishes"
      isDirty={serveAt !== defaultServeAt}
      onSubmit={handleSubmit}
    >
      <ServingTimeRow serveAt={serveAt} onChange={setServeAt} />
    </NameSheet>
  );
}
