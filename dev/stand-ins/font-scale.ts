import { Dimensions, type TextProps } from 'react-native';

type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

const TEXT_SELECTOR = '[dir="auto"], input, textarea';

/** react-native-web drops the scaling props before the DOM, so they are read from the element's React fiber. */
function getMaxScale(element: HTMLElement): number {
  const ownFiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1] as Fiber | undefined;
  for (let fiber = ownFiber ?? null; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleTextElements(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
    if (element.dataset.scaledFontSize === element.style.fontSize) continue;
    const factor = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    element.dataset.scaledFontSize = element.style.fontSize;
  }
}

/** Imitates the system's text size setting in the browser, where `fontScale` is always 1. Call it before rendering. */
export function applyFontScale(fontScale: number): void {
  const reportFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const observer = new MutationObserver(() => scaleTextElements(fontScale));
  observer.observe(document.body, { childList: true, subtree: true, attributeFilter: ['style'] });
}
