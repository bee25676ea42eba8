import {
  TEST_NOW,
  createTestFamily,
  createTestPhone,
} from '../../../../dev/testing/createTestPhone';
import { createFakeClock } from '../../../../dev/fakes/clock';
import validRecords from '../../../../rule-cases/validRecords.json';

/** Returns a phone that has received a response while its clock was `offsetMinutes` ahead. */
async function openPhone(offsetMinutes) {
  const family = createTestFamily();
  const clock = createFakeClock({ now: TEST_NOW });
  clock.setOffsetMinutes(offsetMinutes);
  const phone = await createTestPhone(family, { adapters: { clock } });
  return { ...phone, family, clock };
}

/** Resolves to "saved" or to the error code. */
function tryCreate({ services, family }, entityType = 'doseLog') {
  const { patientId } = family;
  return services.records
    .createRecord({ patientId, entityType, fields: validRecords[entityType] })
    .then(
      () => 'saved',
      error => error.code,
    );
}

test.each([
  [60, 'saved'],
  [61, 'wrong_clock'],
  [-60, 'saved'],
  [-61, 'wrong_clock'],
])(
  'with an offset of %d minutes, a dose log is %s',
  async (offset, expected) => {
    expect(await tryCreate(await openPhone(offset))).toBe(expected);
  },
);

test.each([
  ['medication', 'wrong_clock'],
  ['medicationHold', 'wrong_clock'],
  ['sideEffect', 'saved'],
])(
  'with the clock a day ahead, a new %s is %s',
  async (entityType, expected) => {
    expect(await tryCreate(await openPhone(1440), entityType)).toBe(expected);
  },
);

test('a response after the correction lifts the block', async () => {
  const phone = await openPhone(1440);
  phone.clock.setOffsetMinutes(0);
  phone.clock.advanceMinutes(2 * 1440);

  await phone.services.sync.syncNow();

  expect(await tryCreate(phone)).toBe('saved');
});

test.each([1440, -1440])(
  'correcting an offset of %d minutes lifts the block without a response',
  async offset => {
    const phone = await openPhone(offset);
    phone.family.api.setOnline(false);

    phone.clock.setOffsetMinutes(0);

    expect(await tryCreate(phone)).toBe('saved');
  },
);

test('the block outlasts an offline restart', async () => {
  const { family, services, adapters } = await openPhone(1440);
  await services.lifecycle.dispose();
  family.api.setOnline(false);

  const phone = await createTestPhone(family, { user: null, adapters });

  expect(await tryCreate({ ...phone, family })).toBe('wrong_clock');
});
