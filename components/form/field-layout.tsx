import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Note } from '../note';
import { VStack } from '../stack';
import { Text } from '../text';

export type FieldLayoutProps = {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Puts a label above any control, and its hint or error below. */
export function FieldLayout({ label, hint, error, style, children }: FieldLayoutProps): ReactElement {
  return (
    <VStack style={[{ gap: 6 }, style]}>
      <Text variant="bodySmall" weight="bold">
        {label}
      </Text>
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite">
          <Note icon="error" color="danger">
            {error}
          </Note>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="bodySmall" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </VStack>
  );
}
