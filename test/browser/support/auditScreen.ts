import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// The last variant is the one that tests run in, so a test can go on after the audit.
const VARIANTS = [
  {
    language: 'ja',
    theme: 'light',
    width: 320,
    textSize: '200%',
    runsAxe: false,
  },
  {language: 'en', theme: 'dark', width: 430, textSize: '100%', runsAxe: true},
  {language: 'ja', theme: 'light', width: 390, textSize: '100%', runsAxe: true},
];

export async function findAccessibilityViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .exclude('#dev-panel')
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
    ),
  );
}

/** Waits for fonts, and until the document has not changed for several frames. */
export function waitForStableLayout(page) {
  return page.evaluate(async () => {
    const requiredFrameCount = 8;
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => (unchangedFrameCount = 0));
    observer.observe(document, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    await document.fonts.ready;
    while (unchangedFrameCount++ < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });
}

/** Text that runs off the side of the screen, other than in a row that scrolls sideways or on a map. */
function findClippedText(page) {
  return page.evaluate(() => {
    const isInHorizontalScroller = element =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"]')]
      .filter(
        element =>
          !element.closest('[aria-hidden="true"]') &&
          !isInHorizontalScroller(element),
      )
      .filter(
        element =>
          element.getBoundingClientRect().right > innerWidth + 1 ||
          element.getBoundingClientRect().left < -1,
      )
      .map(element => element.textContent);
  });
}

/** Saves a picture when `SCREENSHOT_DIRECTORY` is set. */
export async function saveScreenshot(page, name) {
  if (process.env.SCREENSHOT_DIRECTORY) {
    await page.screenshot({
      path: `${process.env.SCREENSHOT_DIRECTORY}/${name}.png`,
      style: '#dev-panel {display: none}',
    });
  }
}

/** Checks the app's current screen in both languages and themes, and at 320 wide with doubled text. */
export async function auditScreen(phone, name) {
  const {page} = phone;
  for (const {language, theme, width, textSize, runsAxe} of VARIANTS) {
    const variantName = `${name}-${width}-${language}-${theme}`;
    await page.setViewportSize({width, height: page.viewportSize().height});
    await phone.setPreferences({language, theme});
    await phone.setState({textSize});
    await waitForStableLayout(page);
    await saveScreenshot(page, variantName);
    expect.soft(await findClippedText(page), variantName).toEqual([]);
    if (runsAxe) {
      expect
        .soft(await findAccessibilityViolations(page), variantName)
        .toEqual([]);
    }
  }
}
