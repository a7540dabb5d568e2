import type { Page } from '@playwright/test';

/**
 * Gives the page a phone's safe-area insets, and shades them. A phone on its side gets a cutout and
 * both kinds of navigation bar, which is worse than any one phone.
 */
export async function showSystemBars(page: Page) {
  const { width, height } = page.viewportSize()!;
  const insets =
    width > height && height < 600
      ? { top: 24, left: 32, right: 48, bottom: 24 }
      : { top: 24, left: 0, right: 0, bottom: 48 };
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.addInitScript(({ top, right, bottom, left }) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`html::after {
      content: ''; position: fixed; inset: 0; z-index: 99999; pointer-events: none;
      border: solid #0006; border-width: ${top}px ${right}px ${bottom}px ${left}px;
    }`);
    document.adoptedStyleSheets.push(sheet);
  }, insets);
  return insets;
}

/**
 * Enlarges text as a phone's font size setting does. react-native-web drops `allowFontScaling` and
 * `maxFontSizeMultiplier`, so they are read from React's tree. `fontScale` stays 1.
 */
export async function enlargeText(page: Page, scale: number) {
  await page.addInitScript((fontScale) => {
    const scaleOf = (element) => {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
      }
      return fontScale;
    };
    new MutationObserver(() => {
      for (const text of document.querySelectorAll<HTMLElement>('[dir=auto]:not([data-scaled])')) {
        const { fontSize, lineHeight } = getComputedStyle(text);
        const scaled = (size) => size.replace(/[\d.]+/, (pixels) => pixels * scaleOf(text));
        Object.assign(text.style, { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) });
        text.dataset.scaled = '';
      }
    }).observe(document, { childList: true, subtree: true });
  }, scale);
}
