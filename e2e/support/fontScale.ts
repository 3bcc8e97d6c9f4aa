import type {Page} from '@playwright/test';

/** Runs in the page. Reads React props, which react-native-web does not put in the DOM. */
function observeAndScaleText(fontScale: number) {
  const scaledElements = new WeakSet();

  function getMaxScale(element: HTMLElement) {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber$'),
    )!;
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const {allowFontScaling, maxFontSizeMultiplier} =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  function scaleElement(element: HTMLElement) {
    const scale = Math.min(fontScale, getMaxScale(element));
    const {fontSize, lineHeight} = getComputedStyle(element);
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    scaledElements.add(element);
  }

  new MutationObserver(() => {
    const elements = document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] span, input, textarea',
    );
    [...elements]
      .filter(element => !scaledElements.has(element))
      .forEach(scaleElement);
  }).observe(document, {childList: true, subtree: true});
}

/** Emulates the system font size of a phone, which a browser does not have. */
export async function emulateFontScale(page: Page, fontScale: number) {
  if (fontScale !== 1) {
    await page.addInitScript(observeAndScaleText, fontScale);
  }
}
