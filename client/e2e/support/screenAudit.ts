import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, a, [role=radio], [role=checkbox], [role=switch], [role=tab]';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
}

function listSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.outerHTML),
      MIN_TARGET_SIZE,
    );
}

/**
 * Asserts, in light and dark, that axe finds nothing serious and that every target is large enough.
 * With `SCREENSHOT_DIRECTORY` set, it also saves a picture of each.
 */
export async function auditScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect
      .poll(() => listSeriousViolations(page), `axe on ${name}, ${colorScheme}`)
      .toEqual([]);
    const directory = process.env.SCREENSHOT_DIRECTORY;
    if (directory)
      await page.screenshot({ path: path.join(directory, `${name}-${colorScheme}.png`) });
  }
  expect(await listSmallTargets(page), `target sizes on ${name}`).toEqual([]);
}
