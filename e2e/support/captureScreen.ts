import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

/** Waits for layout and for transitions that have an end. */
function waitForIdleFrame(page: Page) {
  return page.evaluate(async () => {
    await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const transitions = document
      .getAnimations()
      .filter(animation => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled([
      document.fonts.ready,
      ...transitions.map(transition => transition.finished),
    ]);
  });
}

/** Tiles are CSS backgrounds, which have no load event. */
function waitForMapTiles(page: Page) {
  return page.locator('[data-testid="map"] > div').evaluateAll(tiles =>
    Promise.allSettled(
      tiles.map(tile => {
        const image = new Image();
        image.src = tile.style.backgroundImage.split('"')[1];
        return image.decode();
      }),
    ),
  );
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Saves screenshots/<name>-<scheme>-<width>.png in both schemes and widths, and runs axe on each scheme. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await waitForMapTiles(page);
      await waitForIdleFrame(page);
      await page.screenshot({ path: `screenshots/${name}-${colorScheme}-${viewport.width}.png` });
    }
    expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}
