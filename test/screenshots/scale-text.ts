import type { Page } from '@playwright/test';

import { CHROME_MAX_SCALE, TEXT_VARIANTS } from '@/constants/fonts';

const CHROME_SELECTOR = '[role="tablist"] *, [data-testid="header-title"]';

/** Imitates the system's text size setting and `maxFontSizeMultiplier`, which react-native-web does not have. */
export async function scaleText(page: Page, scale: number): Promise<void> {
  const limits = { variants: Object.values(TEXT_VARIANTS), chromeScale: CHROME_MAX_SCALE, selector: CHROME_SELECTOR };
  await page.evaluate(
    ({ requestedScale, variants, chromeScale, selector }) => {
      const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
      for (const element of elements.filter(({ dataset }) => !dataset.isScaled)) {
        const fontSize = parseFloat(getComputedStyle(element).fontSize);
        const lineHeight = parseFloat(getComputedStyle(element).lineHeight);
        const variantScale = variants.find((variant) => variant.fontSize === fontSize)?.maxScale ?? requestedScale;
        const factor = Math.min(requestedScale, element.matches(selector) ? chromeScale : variantScale);
        element.style.fontSize = `${fontSize * factor}px`;
        if (!Number.isNaN(lineHeight)) element.style.lineHeight = `${lineHeight * factor}px`;
        element.dataset.isScaled = 'true';
      }
    },
    { requestedScale: scale, ...limits }
  );
}
