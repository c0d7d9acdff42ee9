import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/button';

/** The action of a section heading that adds a row to the section. */
export function AddButton(props: Omit<ButtonProps, 'variant' | 'size'>): ReactElement {
  return <Button icon="plus" variant="outline" size="small" {...props} />;
}
