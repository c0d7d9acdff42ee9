import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ChoiceChips } from '@/components/chip';
import { TextInput } from '@/components/form';
import { Illustration } from '@/components/illustrations';
import { Note } from '@/components/note';
import { Screen } from '@/components/screen';
import { VStack } from '@/components/stack';
import { Text } from '@/components/text';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useIsShortLayout } from '@/hooks/use-is-short-layout';
import type { RecipeSourceForm } from '@/hooks/use-recipe-source';

import { describeFailure, FAILURE_TITLE } from './failure-text';

const KIND_OPTIONS = [
  { value: 'link', label: 'From a link', icon: 'link' },
  { value: 'text', label: 'Paste text', icon: 'paste' },
] as const;

const TEXT_PLACEHOLDER = 'Corn pudding\n4 cups corn\n3 eggs\nStir together. Bake at 350°F for 45 minutes.';

function Introduction(): ReactElement {
  const isCompact = useIsCompactLayout();
  const isShort = useIsShortLayout();
  return (
    <VStack gap="sm" align="center">
      {!isCompact && !isShort && <Illustration name="recipe" width={200} />}
      <Text variant="heading" align="center" role="heading">
        Bring a family favorite
      </Text>
      <Text color="textSecondary" align="center">
        Ovenbell picks out the times and temperatures, then fits the dish into your plan.
      </Text>
    </VStack>
  );
}

export function SourceView({
  source,
  backHref,
}: {
  source: RecipeSourceForm;
  backHref: `/dinner/${string}`;
}): ReactElement {
  const { kind, inputs, isLoading, failure } = source;
  const isInputError = failure?.cause === 'invalidLink' || failure?.cause === 'blankText';
  const failureText = failure ? describeFailure(failure, kind) : undefined;
  const inputProps = {
    value: inputs[kind],
    error: isInputError ? failureText : undefined,
    editable: !isLoading,
    onChangeText: source.setInput,
  };

  function readRecipe(): void {
    Keyboard.dismiss();
    source.readRecipe();
  }

  const footer = (
    <>
      {isLoading && <Button label="Cancel" variant="outline" onPress={source.cancelLoading} />}
      <Button label={isLoading ? 'Reading…' : 'Read recipe'} isLoading={isLoading} isFlexible onPress={readRecipe} />
    </>
  );

  return (
    <Screen title="Import a recipe" backHref={backHref} footer={footer}>
      {failure && !isInputError ? (
        <Banner
          tone="danger"
          title={FAILURE_TITLE}
          message={failureText}
          actions={
            kind === 'link'
              ? [{ label: 'Paste the method', icon: 'paste', onPress: () => source.selectKind('text') }]
              : []
          }
        />
      ) : (
        <Introduction />
      )}
      <ChoiceChips accessibilityLabel="Source" options={[...KIND_OPTIONS]} value={kind} onChange={source.selectKind} />
      {kind === 'link' ? (
        <TextInput
          key="link"
          label="Recipe link"
          placeholder="example.com/apple-pie"
          keyboardType="url"
          textContentType="URL"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={readRecipe}
          {...inputProps}
        />
      ) : (
        <TextInput key="text" label="Recipe text" placeholder={TEXT_PLACEHOLDER} multiline {...inputProps} />
      )}
      <Note icon="shield">Read on this device. You check every step before anything is saved.</Note>
    </Screen>
  );
}
