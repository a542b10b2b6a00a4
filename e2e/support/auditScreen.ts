import { AxeBuilder } from '@axe-core/playwright';

import { findLayoutProblems } from './findLayoutProblems';
import { expect, test } from './fixtures';

const TALL_VIEWPORT_HEIGHT = 1800;

export const DISPLAY_VARIANTS = ['light', 'dark'].flatMap((colorScheme) => [
  {
    name: `${colorScheme} 390`,
    path: '/',
    options: { colorScheme, viewport: { width: 390, height: 844 } },
  },
  {
    name: `${colorScheme} 320 large text`,
    path: '/?fontScale=2',
    options: { colorScheme, viewport: { width: 320, height: 568 } },
  },
]);

function waitForFrames(page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Checks the open dialog, or else the screen, and saves a screenshot under test-results. */
export async function auditScreen({ page, screen, dialog }, name) {
  await waitForFrames(page);
  const isDialogOpen = await dialog.isVisible();

  // axe checks contrast only for what is on screen.
  const viewport = page.viewportSize();
  if (!isDialogOpen) await page.setViewportSize({ ...viewport, height: TALL_VIEWPORT_HEIGHT });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(descriptions, `axe on ${name}`).toEqual([]);
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });

  // The layout is checked last, by when deferred content has rendered.
  await page.setViewportSize(viewport);
  await waitForFrames(page);
  const root = isDialogOpen ? dialog : screen;
  expect.soft(await root.evaluate(findLayoutProblems), `layout of ${name}`).toEqual([]);
}
