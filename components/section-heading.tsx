import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { HStack, VStack } from './stack';
import { Text } from './text';

type SectionHeadingProps = {
  title: string;
  /** Secondary text at the end of the line. */
  detail?: string;
  /** A control at the end of the line. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function SectionHeading({ title, detail, action, style }: SectionHeadingProps): ReactElement {
  return (
    <HStack isWrapping justify="space-between" style={[styles.heading, style]}>
      <Text variant="subheading" role="heading" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="bodySmall" weight="bold" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      {action}
    </HStack>
  );
}

type SectionProps = Omit<SectionHeadingProps, 'style'> & { children: ReactNode };

export function Section({ children, ...headingProps }: SectionProps): ReactElement {
  return (
    <VStack gap="md">
      <SectionHeading {...headingProps} />
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({ heading: { rowGap: 0 }, title: { flexShrink: 1 } });
