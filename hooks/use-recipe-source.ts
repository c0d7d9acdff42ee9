import { useEffect, useRef, useState } from 'react';

import {
  createRecipeDraft,
  MAX_REVIEW_STEP_COUNT,
  parseWebLink,
  readRecipePage,
  readRecipeText,
  type ParseResult,
  type RecipeDraft,
} from '@/lib/recipe-import';
import { fetchPage, type FetchFailure } from '@/services/fetch-page';

import { useServices } from './use-services';

export type SourceKind = 'link' | 'text';

export type ImportFailure =
  | FetchFailure
  | Extract<ParseResult, { status: 'failed' }>
  | { status: 'failed'; cause: 'offline' | 'invalidLink' | 'blankText' };

export type RecipeSourceForm = {
  kind: SourceKind;
  /** The input of each kind is kept, whatever happens to the other. */
  inputs: Record<SourceKind, string>;
  isLoading: boolean;
  failure: ImportFailure | null;
  selectKind(kind: SourceKind): void;
  setInput(input: string): void;
  readRecipe(): void;
  cancelLoading(): void;
};

/** The first half of an import: from a link or pasted text to a draft, which goes to `onRead`. */
export function useRecipeSource(guests: number, onRead: (draft: RecipeDraft) => void): RecipeSourceForm {
  const { network, createId } = useServices();
  const [kind, setKind] = useState<SourceKind>('link');
  const [inputs, setInputs] = useState({ link: '', text: '' });
  const [isLoading, setIsLoading] = useState(false);
  const [failure, setFailure] = useState<ImportFailure | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function handleResult(result: ParseResult | ImportFailure): void {
    if (result.status === 'failed') return setFailure(result);
    const draft = createRecipeDraft(result.recipe, { guests, createId });
    if (draft.steps.length > MAX_REVIEW_STEP_COUNT) setFailure({ status: 'failed', cause: 'tooManyItems' });
    else onRead(draft);
  }

  function cancelLoading(): void {
    controllerRef.current?.abort();
    setIsLoading(false);
  }

  async function loadLink(url: string): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsLoading(true);
    const result = (await network.isOnline())
      ? await fetchPage(url, { signal })
      : ({ status: 'failed', cause: 'offline' } as const);
    if (signal.aborted || result.status === 'cancelled') return;
    setIsLoading(false);
    handleResult(result.status === 'loaded' ? readRecipePage(result.html) : result);
  }

  function readRecipe(): void {
    setFailure(null);
    const input = inputs[kind].trim();
    // A lone link is a link in either field.
    const url = kind === 'link' || !/\s/.test(input) ? parseWebLink(input) : null;
    if (url) void loadLink(url);
    else if (kind === 'link') setFailure({ status: 'failed', cause: 'invalidLink' });
    else handleResult(input ? readRecipeText(input) : { status: 'failed', cause: 'blankText' });
  }

  function selectKind(nextKind: SourceKind): void {
    cancelLoading();
    setFailure(null);
    setKind(nextKind);
  }

  function setInput(input: string): void {
    setFailure(null);
    setInputs({ ...inputs, [kind]: input });
  }

  return { kind, inputs, isLoading, failure, selectKind, setInput, readRecipe, cancelLoading };
}
