import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsShortLayout } from '@/hooks/use-is-short-layout';

import { Button, type ButtonProps } from './button';
import { FadeInView } from './fade-in-view';
import { Illustration, type IllustrationName } from './illustrations';
import { VStack } from './stack';
import { Text } from './text';

/** Below this window height the illustration shrinks, so that the actions stay in view. */
const MIN_LARGE_ILLUSTRATION_HEIGHT = 740;

type EmptyViewProps = {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The first is primary and the others are outlined, unless they set `variant`. */
  actions?: ButtonProps[];
  children?: ReactNode;
};

/** An empty, finished or failed state that says what to do next. It centers itself in the available height. */
export function EmptyView({ illustration, title, message, actions = [], children }: EmptyViewProps): ReactElement {
  const isShort = useIsShortLayout();
  const illustrationWidth = useWindowDimensions().height < MIN_LARGE_ILLUSTRATION_HEIGHT ? 140 : 240;
  return (
    <FadeInView style={[styles.container, isShort && styles.shortContainer]}>
      {!isShort && <Illustration name={illustration} width={illustrationWidth} />}
      <VStack gap="sm">
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </VStack>
      {children}
      {actions.length > 0 && (
        <VStack gap="md" style={isShort ? styles.actionRow : styles.actions}>
          {actions.map((action, index) => (
            <Button key={action.label} variant={index === 0 ? 'primary' : 'outline'} {...action} />
          ))}
        </VStack>
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
    width: '100%',
    maxWidth: 340,
    paddingVertical: SPACING.lg,
  },
  shortContainer: { maxWidth: '100%', paddingVertical: 0 },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  actions: { width: '100%', maxWidth: 280 },
});
