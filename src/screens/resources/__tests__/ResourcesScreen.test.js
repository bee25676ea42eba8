import { screen } from '@testing-library/react-native';
import {
  createTestFamily,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';

const HANDBOOK = {
  id: 'handbook',
  title: 'Family Handbook',
  summary: 'A free handbook.',
  url: 'https://example.org/handbook',
  category: 'Learn about childhood cancer',
};

async function openResources() {
  await press('More', 'tab');
  await press(/^Resources/);
}

function createFamilyWithResources() {
  const family = createTestFamily();
  family.api.setResources([HANDBOOK]);
  return family;
}

test('a resource opens its URL in the in-app browser', async () => {
  const { adapters } = await renderApp(createFamilyWithResources());
  await openResources();

  await press(/Family Handbook/, 'link');

  expect(adapters.inAppBrowser.getCalls()).toEqual([
    { method: 'openUrl', url: HANDBOOK.url },
  ]);
});

test('the cached list renders after an offline restart', async () => {
  const family = createFamilyWithResources();
  const { adapters, services } = await renderApp(family);
  screen.unmount();
  await services.lifecycle.dispose();
  family.api.setOnline(false);

  await renderApp(family, { user: null, adapters });
  await openResources();

  expect(screen.getByText('Family Handbook')).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  const family = createFamilyWithResources();
  const removeFailure = family.api.failRoute('GET /resources', {
    code: 'internal_error',
    message: 'Failed.',
  });
  await renderApp(family);
  await openResources();
  removeFailure();

  await press('Try again');

  expect(screen.getByText('Family Handbook')).toBeOnTheScreen();
});
