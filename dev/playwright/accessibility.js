import axe from 'axe-core';

const MINIMUM_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';

// These rules concern a browser's keyboard focus, which the phone does not have.
const AXE_OPTIONS = {
  resultTypes: ['violations'],
  rules: {
    'scrollable-region-focusable': { enabled: false },
    'aria-hidden-focus': { enabled: false },
  },
};

// Icon glyphs and avatar initials are decorative, and axe would read them as part of a control's label.
const HIDE_DECORATION_CSS = '[role] [aria-hidden=true] { visibility: hidden }';

/** Lists axe's serious and critical findings on the page. */
export async function findAxeViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const style = await page.addStyleTag({ content: HIDE_DECORATION_CSS });
  const { violations } = await page.evaluate(
    options => window.axe.run(options),
    AXE_OPTIONS,
  );
  await style.evaluate(element => element.remove());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`,
      ),
    );
}

/** Lists the visible controls that are smaller than 48 points. */
export function findSmallTargets(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (elements, minimumSize) =>
      elements
        .filter(
          element =>
            element.checkVisibility() && !element.closest('[aria-hidden=true]'),
        )
        .map(element => ({ element, box: element.getBoundingClientRect() }))
        .filter(
          ({ box }) =>
            Math.round(Math.min(box.width, box.height)) < minimumSize,
        )
        .map(
          ({ element, box }) =>
            `${element.ariaLabel ?? element.textContent}: ${box.width} x ${box.height}`,
        ),
    MINIMUM_TARGET_SIZE,
  );
}
