import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Note } from '@/components/note';

/** Says why an edit was refused, inside a sheet, where a toast would be hidden. */
export function RefusalNote({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite">
      <Note icon="error" color="danger">
        {message}
      </Note>
    </View>
  );
}
