import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { type IconName, InlineIcon } from './icon';
import { HStack } from './stack';
import { Text } from './text';

type NoteProps = { children: ReactNode; icon?: IconName; color?: ColorName };

/** A line of small text after an icon, for tips and footnotes. */
export function Note({ children, icon = 'tip', color = 'textSecondary' }: NoteProps): ReactElement {
  return (
    <HStack align="flex-start">
      <InlineIcon name={icon} size={18} color={color} />
      <Text variant="bodySmall" color={color} style={styles.text}>
        {children}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
