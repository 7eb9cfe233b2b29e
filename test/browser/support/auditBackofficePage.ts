import {saveScreenshot, waitForStableLayout} from './auditScreen';
import {clickButton, expectNoWcagViolations} from './backoffice';

const SWITCH_LABEL_BY_THEME = {
  light: '暗い配色にする',
  dark: '明るい配色にする',
};

/** Runs axe in both themes, and leaves the page in the light one. */
export async function auditBackofficePage(page, name) {
  for (const [theme, switchLabel] of Object.entries(SWITCH_LABEL_BY_THEME)) {
    await waitForStableLayout(page);
    await expectNoWcagViolations(page);
    await saveScreenshot(page, `${name}-${theme}`);
    await clickButton(page, switchLabel);
  }
}
