import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../output/screenshots');
// FlashList measures its rows over several frames, and images fade in.
const LAYOUT_DELAY_MS = 400;
// Rules about documents and keyboard focus, which a phone screen does not have.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'document-title', 'scrollable-region-focusable'];

/** Saves a screenshot named after `name` and the project, and checks the screen with axe. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const variant = test.info().project.name.replace('screens-', '');
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant}.png`) });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}
