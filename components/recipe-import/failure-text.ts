import type { ImportFailure, SourceKind } from '@/hooks/use-recipe-source';
import { MAX_PAGE_MEGABYTES, MAX_TEXT_KILOBYTES } from '@/lib/recipe-import';
import { SECOND_MS } from '@/lib/time';
import { PAGE_TIMEOUT_MS } from '@/services/fetch-page';

export const FAILURE_TITLE = "Couldn't read steps, paste the method instead";

function describeHttpError(statusCode: number): string {
  if (statusCode === 404 || statusCode === 410) return `The site has no page at that link (error ${statusCode}).`;
  if (statusCode >= 500) return `The site is having trouble (error ${statusCode}).`;
  return `The site didn’t let Ovenbell open the page (error ${statusCode}).`;
}

/** The cause of `failure`, in the cook's words. */
export function describeFailure(failure: ImportFailure, kind: SourceKind): string {
  const isLink = kind === 'link';
  switch (failure.cause) {
    case 'invalidLink':
      return 'Enter a web link, such as example.com/apple-pie.';
    case 'blankText':
      return 'Paste or type the recipe first.';
    case 'offline':
      return 'You’re offline. Pasted text works without a connection.';
    case 'timeout':
      return `The site didn’t answer within ${PAGE_TIMEOUT_MS / SECOND_MS} seconds.`;
    case 'unreachable':
      return 'The site couldn’t be reached. Check the link and your connection.';
    case 'httpError':
      return describeHttpError(failure.statusCode);
    case 'tooLarge':
      return isLink
        ? `The page is over ${MAX_PAGE_MEGABYTES} MB.`
        : `The text is over ${MAX_TEXT_KILOBYTES} KB. Paste just one recipe.`;
    case 'tooDeep':
      return 'The page’s recipe data is nested too deeply to read.';
    case 'tooManyItems':
      return 'It has far more steps and ingredients than one dish can hold.';
    case 'noSteps':
      return 'It lists ingredients, but no steps.';
    case 'notRecipe':
      return isLink
        ? 'The page doesn’t seem to have a recipe.'
        : 'No steps were found, such as “Bake at 350°F for 30 minutes.”';
  }
}
