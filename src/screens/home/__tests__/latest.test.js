import { screen } from '@testing-library/react-native';
import {
  TEST_NOW,
  createTestFamily,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';

test('shows the counts with the latest drawnAt, regardless of creation order', async () => {
  const family = createTestFamily({ now: '2027-03-15T14:00:00.000Z' });
  family.addRecord('bloodCount', { drawnAt: '2027-03-10', anc: 1.1 });
  family.clock.advanceMinutes(5);
  family.addRecord('bloodCount', { drawnAt: '2027-03-03', anc: 0.2 });
  await renderApp(family);
  expect(screen.getByText('Counts: Wed, Mar 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('ANC 1.1 ×10³/µL')).toBeOnTheScreen();
  expect(screen.queryByText('Low ANC')).toBeNull();
});

test('a later set without an ANC keeps the earlier ANC with its date and chip', async () => {
  const family = createTestFamily();
  family.addRecord('bloodCount', { drawnAt: '2027-01-05', anc: 0 });
  family.addRecord('bloodCount', { drawnAt: '2027-01-08', platelets: 40 });
  await renderApp(family);
  expect(screen.getByText('Low ANC')).toBeOnTheScreen();
  expect(screen.getByLabelText('ANC 0 ×10³/µL, Low, Jan 5')).toBeOnTheScreen();
});

test('pressing the latest counts opens their segment of Track', async () => {
  const family = createTestFamily();
  family.addRecord('bloodCount', { drawnAt: '2027-01-08', platelets: 40 });
  await renderApp(family);
  await press(/Platelets/);
  expect(screen.getByRole('radio', { name: 'Blood counts' })).toBeChecked();
});

test('pressing the latest counts again overrides a segment selected in between', async () => {
  const family = createTestFamily();
  family.addRecord('bloodCount', { drawnAt: '2027-01-08', platelets: 40 });
  await renderApp(family);
  await press(/Platelets/);
  await press('Mood', 'radio');
  await press('Home', 'tab');
  await press(/Platelets/);
  expect(screen.getByRole('radio', { name: 'Blood counts' })).toBeChecked();
});

test('the Log shortcut saves a mood, which becomes the last mood', async () => {
  await renderApp(createTestFamily());
  await press('Log');
  await press(/^Mood/);
  await press('Great', 'radio');
  await press('Save mood');
  expect(screen.getByRole('button', { name: /^Great/ })).toHaveTextContent(
    /Today, 9:41 AM · Dana/,
  );
});

test('the last temperature is shown with its time and caregiver', async () => {
  const family = createTestFamily();
  family.addRecord('sideEffect', {
    kind: 'nausea',
    severity: 1,
    temperatureC: 37.2,
    at: TEST_NOW,
  });
  await renderApp(family);
  expect(screen.getByRole('button', { name: /37.2 °C/ })).toHaveTextContent(
    /Today, 9:41 AM · Dana/,
  );
});

test("the fever banner's Summary button opens the summary", async () => {
  const family = createTestFamily();
  family.addRecord('sideEffect', { kind: 'fever', severity: 1, at: TEST_NOW });
  await renderApp(family);
  await press('Summary');
  expect(screen.getByRole('heading', { name: 'Summary' })).toBeOnTheScreen();
});
