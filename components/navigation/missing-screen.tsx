import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyView } from '../empty-view';
import { Screen } from '../screen';

type MissingScreenProps = { title: string; message: string };

/** The destination of a link to something that no longer exists. */
export function MissingScreen({ title, message }: MissingScreenProps): ReactElement {
  const router = useRouter();
  return (
    <Screen title="Not found">
      <EmptyView
        illustration="missing"
        title={title}
        message={message}
        actions={[{ label: 'Go to Dinners', icon: 'dinner', onPress: () => router.dismissTo('/') }]}
      />
    </Screen>
  );
}
