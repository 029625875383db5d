import type { Page } from '@playwright/test';

/**
 * Imitates a phone's text size setting, which react-native-web lacks: text grows as far as its
 * `maxFontSizeMultiplier` allows, and nothing else does. Needs service workers blocked.
 */
export async function scaleText(page: Page, fontScale: number) {
  await page.route('/assets/*.js', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
  await page.addInitScript(fontScale => {
    // The limits never reach the DOM, so they are read from React's tree.
    const scaleOf = (element: any) => {
      const key = Object.keys(element).find(name => name.startsWith('__reactFiber'))!;
      for (let fiber = element[key]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
      }
      return fontScale;
    };
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`:is([dir=auto], input, textarea) {
      font-size: var(--size) !important; line-height: var(--line) !important }`);
    document.adoptedStyleSheets.push(sheet);

    new MutationObserver(() => {
      sheet.disabled = true;
      const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')].map(
        element => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize, lineHeight, scale: scaleOf(element) };
        },
      );
      for (const { element, fontSize, lineHeight, scale } of texts) {
        const scaled = (size: string) => (size === 'normal' ? size : `calc(${size} * ${scale})`);
        element.style.setProperty('--size', scaled(fontSize));
        element.style.setProperty('--line', scaled(lineHeight));
      }
      sheet.disabled = false;
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}

/** Text that runs off the side, or out of a control or a clipping box, where no scroll reaches. */
export const spiltText = (page: Page) =>
  page
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll(texts =>
      texts
        .filter(text => {
          const { left, right, top, bottom, width } = text.getBoundingClientRect();
          if (width <= 1) return false;
          for (let box = text.parentElement; box; box = box.parentElement) {
            const { overflowX, overflowY } = getComputedStyle(box);
            const isControl = box.matches('button, [role=checkbox], [role=radio], [role=tab]');
            if (overflowX === 'visible' && !isControl) continue;
            const edge = box.getBoundingClientRect();
            if (left < edge.left - 1 || right > edge.right + 1) return true;
            if (overflowY === 'auto') return false;
            if (top < edge.top - 1 || bottom > edge.bottom + 1) return true;
          }
          return false;
        })
        .map(text => text.textContent),
    );
