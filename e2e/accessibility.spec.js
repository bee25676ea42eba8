import {
  findAxeViolations,
  findSmallTargets,
} from '../dev/playwright/accessibility.js';
import { expect, test } from '../dev/playwright/fixtures.js';

// `npm run screenshots` runs the same checks on every screen and state.
for (const tabName of ['Home', 'Schedule', 'Track', 'Reports', 'More']) {
  test(`the ${tabName} tab has no accessibility violation`, async ({
    openDemoPhone,
  }) => {
    const phone = await openDemoPhone();

    await phone.openTab(tabName);
    // The tab is selected before the checks, which would otherwise pass on the previous screen.
    await phone.page
      .getByRole('tab', { name: tabName, selected: true })
      .waitFor();

    await expect.poll(() => findAxeViolations(phone.page)).toEqual([]);
    expect(await findSmallTargets(phone.page)).toEqual([]);
  });
}
