import {
  TEST_NOW,
  createTestFamily,
  createTestPhone,
} from '../../../../dev/testing/createTestPhone';
import {
  buildDoseLog,
  buildMedication,
} from '../../../../dev/testing/doseFixtures';
import { selectDoses, selectUnansweredDuplicates } from '../doseSelectors';

const steroid = buildMedication('Dexamethasone', { times: ['18:00'] });

async function openPhone(doseLogs) {
  const family = createTestFamily();
  family.addRecord('medication', steroid);
  doseLogs.forEach(doseLog => family.addRecord('doseLog', doseLog));
  const { store, services } = await createTestPhone(family);
  const select = (selector, ...args) =>
    selector(store.getState(), family.patientId, ...args);
  return { family, services, select };
}

test('selectDoses returns the same array after an idle poll', async () => {
  const { family, services, select } = await openPhone([]);
  const args = ['2027-01-10', '2027-01-10', TEST_NOW];
  const doses = select(selectDoses, ...args);

  family.clock.advanceMinutes(1);
  await services.sync.syncNow();

  expect(select(selectDoses, ...args)).toBe(doses);
});

test('selectUnansweredDuplicates finds logs that a zone change put in different months', async () => {
  const { select } = await openPhone([
    buildDoseLog(steroid, '2026-12-31 18:00', { id: 'a' }),
    buildDoseLog(steroid, '2026-12-31 18:00', {
      id: 'b',
      scheduledAt: '2027-01-01T02:00:00.000Z',
    }),
  ]);

  expect(select(selectUnansweredDuplicates)).toMatchObject([{ id: 'b' }]);
});
