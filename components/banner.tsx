import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Button, type ButtonProps } from './button';
import { Card } from './card';
import { type IconName, InlineIcon } from './icon';
import { HStack, VStack } from './stack';
import { Text } from './text';
import { TONE_COLORS } from './tones';

const DEFAULT_ICONS = { danger: 'alert', warning: 'error', info: 'info', success: 'checkCircle' } as const;

type BannerProps = {
  tone: keyof typeof DEFAULT_ICONS;
  title: string;
  /** A string, or text with `Strong` spans. */
  message?: ReactNode;
  icon?: IconName;
  /** The first is primary and the others are outlined, unless they set `variant`. */
  actions?: ButtonProps[];
  children?: ReactNode;
};

export function Banner({ tone, title, message, icon, actions = [], children }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <Card style={[styles.banner, { backgroundColor: colors[fill], borderColor: colors[content] }]}>
      <VStack accessible gap="xs" role={tone === 'danger' ? 'alert' : undefined}>
        <HStack align="flex-start">
          <InlineIcon name={icon ?? DEFAULT_ICONS[tone]} size={22} color={content} />
          <Text weight="bold" color={content} style={styles.title}>
            {title}
          </Text>
        </HStack>
        {message ? <Text variant="bodySmall">{message}</Text> : null}
      </VStack>
      {children}
      {actions.length > 0 && (
        <HStack isWrapping>
          {actions.map((action, index) => (
            <Button key={action.label} size="small" variant={index === 0 ? 'primary' : 'outline'} {...action} />
          ))}
        </HStack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ banner: { gap: SPACING.sm, paddingVertical: SPACING.md }, title: { flex: 1 } });
