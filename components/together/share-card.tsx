import type { ReactElement, ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile, type IconTileProps } from '@/components/icon-tile';
import { HStack, VStack } from '@/components/stack';
import { Text } from '@/components/text';

type ShareCardProps = Pick<IconTileProps, 'icon' | 'tone'> & {
  title: string;
  subtitle: string;
  message: string;
  actions: ButtonProps[];
  children?: ReactNode;
};

/** One way of getting the plan onto the helpers' phones. */
export function ShareCard({ icon, tone, title, subtitle, message, actions, children }: ShareCardProps): ReactElement {
  return (
    <Card>
      <VStack gap="md">
        <HStack gap="md">
          <IconTile icon={icon} tone={tone} />
          <VStack isFlexible>
            <Text weight="bold" role="heading">
              {title}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
          </VStack>
        </HStack>
        <Text variant="bodySmall">{message}</Text>
        {children}
        <HStack isWrapping>
          {actions.map((action) => (
            <Button key={action.label} size="small" isFlexible {...action} />
          ))}
        </HStack>
      </VStack>
    </Card>
  );
}
