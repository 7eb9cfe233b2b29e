import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export const VARIANTS = {
  largeText: {
    language: 'ja',
    theme: 'light',
    viewport: {width: 320, height: 568},
    textSize: '200%',
    runsAxe: false,
  },
  englishDark: {
    language: 'en',
    theme: 'dark',
    viewport: {width: 430, height: 844},
    textSize: '100%',
    runsAxe: true,
  },
  /** The variant that tests run in. Audits end in it, so that a test can go on. */
  standard: {
    language: 'ja',
    theme: 'light',
    viewport: {width: 390, height: 844},
    textSize: '100%',
    runsAxe: true,
  },
};

const MAX_SCREENSHOT_HEIGHT = 4000;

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

/** The height that is scrolled out of view in the open sheet, or else in the screen. */
function measureHiddenHeight(page) {
  return page.evaluate(() => {
    const container =
      document.querySelector('[aria-modal="true"]') ??
      document.querySelector('#app');
    const hiddenHeights = [...(container?.querySelectorAll('div') ?? [])]
      .filter(
        element =>
          getComputedStyle(element).overflowY === 'auto' &&
          !element.closest('[aria-hidden="true"]'),
      )
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

async function resizeViewport(page, viewport) {
  await page.setViewportSize(viewport);
  await waitForStableLayout(page);
}

/** Saves a picture of the whole scrollable content when `SCREENSHOT_DIRECTORY` is set. */
export async function saveScreenshot(page, name) {
  if (!process.env.SCREENSHOT_DIRECTORY) {
    return;
  }
  const viewport = page.viewportSize();
  const contentHeight = viewport.height + (await measureHiddenHeight(page));
  await resizeViewport(page, {
    ...viewport,
    height: Math.min(contentHeight, MAX_SCREENSHOT_HEIGHT),
  });
  await page.screenshot({
    path: `${process.env.SCREENSHOT_DIRECTORY}/${name}.png`,
    style: '#dev-panel {display: none}',
  });
  await resizeViewport(page, viewport);
}

export async function applyVariant(
  phone,
  {language, theme, viewport, textSize},
) {
  await phone.setPreferences({language, theme});
  await phone.setState({textSize});
  await resizeViewport(phone.page, viewport);
}

/** Checks the app's current screen in one of `VARIANTS`, and leaves the app in it. */
export async function auditVariant(phone, name, variant) {
  const {page} = phone;
  const variantName = `${name}-${variant.viewport.width}-${variant.language}-${variant.theme}`;
  await applyVariant(phone, variant);
  await saveScreenshot(page, variantName);
  expect.soft(await findClippedText(page), variantName).toEqual([]);
  if (variant.runsAxe) {
    expect
      .soft(await findAccessibilityViolations(page), variantName)
      .toEqual([]);
  }
}

/** Checks the app's current screen in both languages and themes, and at 320 wide with doubled text. */
export async function auditScreen(phone, name) {
  for (const variant of Object.values(VARIANTS)) {
    await auditVariant(phone, name, variant);
  }
}
