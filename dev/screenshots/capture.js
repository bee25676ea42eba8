import { writeFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import {
  findAxeViolations,
  findSmallTargets,
} from '../playwright/accessibility.js';
import { expect } from '../playwright/fixtures.js';
import { PHONE_VIEWPORT } from '../playwright/phone.js';

export const OUTPUT_DIRECTORY = path.join(
  import.meta.dirname,
  '../../output/screenshots',
);
// Longer than the 700 ms for which dose buttons are disabled after they move.
const LAYOUT_MILLISECONDS = 800;

const DEFAULT_DISPLAY = {
  colorScheme: 'light',
  viewport: PHONE_VIEWPORT,
  textScale: 1,
};
const VARIANTS = [
  { colorScheme: 'dark' },
  { viewport: { width: 320, height: 640 } },
  { textScale: 2 },
];

async function applyDisplay(
  { page, call },
  { colorScheme, viewport, textScale },
) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await call('setTextScale', textScale);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(LAYOUT_MILLISECONDS);
}

async function joinImages(page, images) {
  const sheet = await page.context().newPage();
  const tags = images.map(
    image => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheet.setContent(
    `<!doctype html><body style="display:flex;align-items:start;gap:16px;width:max-content;margin:0;padding:16px;background:#888">${tags.join('')}`,
  );
  const joinedImage = await sheet.locator('body').screenshot();
  await sheet.close();
  return joinedImage;
}

/**
 * Saves the phone's screen as `output/screenshots/<name>.png` and checks its accessibility.
 * `hasVariants` adds dark mode, 320 points and 200% text to the right of it. `height` makes the
 * phone taller, to show a scrolling screen whole.
 */
export async function capture(
  phone,
  name,
  { hasVariants = false, height } = {},
) {
  const { page } = phone;
  const images = [];
  for (const variant of [{}, ...(hasVariants ? VARIANTS : [])]) {
    const display = { ...DEFAULT_DISPLAY, ...variant };
    const viewport = { ...display.viewport, ...(height && { height }) };
    await applyDisplay(phone, { ...display, viewport });
    images.push(await page.screenshot());
    if (!variant.viewport && !variant.textScale) {
      expect.soft(await findAxeViolations(page), `${name}: axe`).toEqual([]);
      expect
        .soft(await findSmallTargets(page), `${name}: touch targets`)
        .toEqual([]);
    }
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(
    path.join(OUTPUT_DIRECTORY, `${name}.png`),
    hasVariants ? await joinImages(page, images) : images[0],
  );
  if (hasVariants || height) {
    await applyDisplay(phone, DEFAULT_DISPLAY);
  }
}
