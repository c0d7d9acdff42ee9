import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextInput } from '@/components/form';
import { Illustration } from '@/components/illustrations';
import { Screen } from '@/components/screen';
import { getFailureCopy } from '@/components/sharing/failure-copy';
import { VStack } from '@/components/stack';
import { Text } from '@/components/text';
import type { InviteState } from '@/hooks/use-invite-opener';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useIsShortLayout } from '@/hooks/use-is-short-layout';

type InviteFormProps = {
  state: InviteState;
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onOpenFile: () => void;
};

export function InviteForm({ state, text, onChangeText, onSubmit, onOpenFile }: InviteFormProps): ReactElement {
  const isOpening = state.status === 'opening';
  const isCompact = useIsCompactLayout();
  const isShort = useIsShortLayout();
  return (
    <Screen
      title="Join a dinner"
      backHref="/"
      footer={
        <>
          <Button label="Open a file" variant="outline" isFlexible isDisabled={isOpening} onPress={onOpenFile} />
          <Button
            label={isOpening ? 'Opening…' : 'Continue'}
            isFlexible
            isLoading={isOpening}
            isDisabled={text.trim() === ''}
            onPress={onSubmit}
          />
        </>
      }
    >
      {state.status === 'failed' ? (
        <Banner tone="danger" {...getFailureCopy(state.reason, 'helper')} />
      ) : (
        <VStack gap="sm" align="center">
          {!isShort && <Illustration name="together" width={isCompact ? 120 : 200} />}
          <Text variant="heading" role="heading" align="center">
            Lend a hand
          </Text>
          <Text color="textSecondary" align="center">
            Your steps ring on this phone, right when they’re due. Joining is free.
          </Text>
        </VStack>
      )}
      <TextInput
        label="Invite or copy"
        placeholder="Paste the message from your host"
        hint="If they sent a file, save it and tap Open a file."
        value={text}
        onChangeText={onChangeText}
        editable={!isOpening}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
      />
      {text !== '' && !isOpening && (
        <Button label="Clear" icon="close" variant="plain" size="small" onPress={() => onChangeText('')} />
      )}
    </Screen>
  );
}
