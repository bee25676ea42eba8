import { createSyncScenario } from '../../../../dev/testing/createSyncScenario';
import { TEST_NOW } from '../../../../dev/testing/createTestPhone';
import { APP_VERSION } from '../../../config/appVersion';
import { selectIsUpdateRequired } from '../../../store/selectors/syncSelectors';

jest.useFakeTimers();

async function createOutdatedScenario() {
  const scenario = await createSyncScenario();
  scenario.api.setMinimumAppVersion(APP_VERSION + 1);
  scenario.addRecord('moodEntry', { id: 'newer', score: 1, at: TEST_NOW });
  await scenario.saveMood({}, 'queued');
  await scenario.phone.syncNow();
  return scenario;
}

test('this version is not below the server’s minimum', async () => {
  const { phone } = await createSyncScenario();
  expect(phone.select(selectIsUpdateRequired)).toBe(false);
});

describe('an app below minimumAppVersion', () => {
  test('requires an update, also after a restart', async () => {
    const { phone } = await createOutdatedScenario();
    await phone.restart();
    expect(phone.select(selectIsUpdateRequired)).toBe(true);
  });

  test('keeps its queue and pulls nothing', async () => {
    const { getMoods } = await createOutdatedScenario();
    expect(getMoods()).toMatchObject([{ id: 'queued', isPending: true }]);
  });

  test('sends its queue once its version is accepted', async () => {
    const { phone, api, getServerMoods } = await createOutdatedScenario();
    api.setMinimumAppVersion(APP_VERSION);
    await phone.syncNow();
    expect(getServerMoods()).toHaveLength(2);
  });
});
