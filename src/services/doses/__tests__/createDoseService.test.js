import {
  TEST_NOW,
  createTestFamily,
  createTestPhone,
} from '../../../../dev/testing/createTestPhone';
import {
  buildDoseLog,
  buildMedication,
} from '../../../../dev/testing/doseFixtures';
import {
  findUnansweredDuplicate,
  listAdministrations,
} from '../../../domain/doses/doseLogs';
import {
  selectDoses,
  selectUnansweredDuplicates,
} from '../../../store/selectors/doseSelectors';
import { selectDoseAlerts } from '../../../store/selectors/doseWarningSelectors';

const TODAY = '2027-01-10';
const steroid = buildMedication('Dexamethasone');

/** Returns a phone whose methods act on today's 08:00 dose as that phone sees it. */
async function openPhone(family, user) {
  const { patientId } = family;
  const { store, services } = await createTestPhone(family, { user });
  const getDose = () =>
    selectDoses(store.getState(), patientId, TODAY, TODAY, TEST_NOW)[0];
  const getTarget = () => ({ patientId, dose: getDose() });
  return {
    getDose,
    syncNow: services.sync.syncNow,
    listDuplicates: () =>
      selectUnansweredDuplicates(store.getState(), patientId),
    listAlerts: () => selectDoseAlerts(store.getState(), patientId, TEST_NOW),
    logGiven: options =>
      services.doses.logDose({ ...getTarget(), status: 'given', ...options }),
    correctTime: (doseLogId, givenAt) =>
      services.doses.correctLog({
        doseLog: getDose().doseLogs.find(({ id }) => id === doseLogId),
        fields: { givenAt },
      }),
    logRepeat: isOrderedRepeat =>
      services.doses.logDose({
        ...getTarget(),
        status: 'given',
        isOrderedRepeat,
      }),
    removeLog: doseLogId => services.doses.removeLog({ patientId, doseLogId }),
    answer: wasGivenTwice =>
      services.doses.answerDuplicate({
        ...findUnansweredDuplicate(getDose().doseLogs),
        wasGivenTwice,
      }),
  };
}

/** Returns two phones that have synced `doseLogs`, given as `[caregiver, minute]`. */
async function openPhones(...doseLogs) {
  const family = createTestFamily();
  family.addRecord('medication', steroid);
  for (const [name, minute] of doseLogs) {
    const fields = { id: name, givenAt: `${TODAY}T13:${minute}:00.000Z` };
    const doseLog = buildDoseLog(steroid, `${TODAY} 08:00`, fields);
    family.addRecord('doseLog', doseLog, family[name]);
  }
  const dana = await openPhone(family, family.dana);
  const luis = await openPhone(family, family.luis);

  /** Runs `actions` while neither phone sees the other's writes, then syncs both. */
  async function runConcurrently(...actions) {
    family.api.setOnline(false);
    for (const action of actions) {
      await action();
      family.clock.advanceMinutes(1);
    }
    family.api.setOnline(true);
    for (const phone of [dana, luis, dana]) {
      await phone.syncNow();
    }
  }
  return { family, dana, luis, runConcurrently };
}

const DUPLICATE_LOGS = [
  ['dana', '02'],
  ['luis', '10'],
];
const countAdministrations = phone =>
  listAdministrations(phone.getDose().doseLogs).length;

test('concurrent logDose calls on one phone create one log', async () => {
  const { dana } = await openPhones();

  await Promise.all([dana.logGiven(), dana.logGiven()]);

  expect(dana.getDose().doseLogs).toHaveLength(1);
});

test('logDose is not refused for a dose that another caregiver has logged', async () => {
  const { dana } = await openPhones(['luis', '02']);

  await dana.logGiven();

  expect(dana.listDuplicates()).toHaveLength(1);
});

describe('confirmWarnings', () => {
  const listAskedTypes = confirmWarnings =>
    confirmWarnings.mock.calls.map(([warnings]) =>
      warnings.map(({ type }) => type),
    );

  async function openHeldPhones() {
    const phones = await openPhones();
    phones.family.addRecord('medicationHold', {
      medicationId: steroid.id,
      startsAt: `${TODAY}T12:00:00.000Z`,
    });
    await phones.dana.syncNow();
    return phones;
  }

  test("receives an earlier month's dose that was given only today", async () => {
    const { family, dana } = await openPhones();
    family.addRecord(
      'doseLog',
      buildDoseLog(steroid, '2026-11-20 08:00', { givenAt: TEST_NOW }),
    );
    await dana.syncNow();
    const confirmWarnings = jest.fn(() => true);

    await dana.logGiven({ confirmWarnings });

    expect(listAskedTypes(confirmWarnings)).toEqual([['interval']]);
  });

  test('is called again for a log that arrives while it is open', async () => {
    const { dana, luis } = await openHeldPhones();
    const confirmWarnings = jest.fn(() => true);
    confirmWarnings.mockImplementationOnce(async () => {
      await luis.logGiven();
      await luis.syncNow();
      await dana.syncNow();
      return true;
    });

    await dana.logGiven({ confirmWarnings });

    expect(listAskedTypes(confirmWarnings)).toEqual([['held'], ['sameDose']]);
  });

  test('prevents the log by refusing', async () => {
    const { dana } = await openHeldPhones();

    await dana.logGiven({ confirmWarnings: () => false });

    expect(dana.getDose().doseLogs).toEqual([]);
  });

  test.each([
    ['dana', 0],
    ['luis', 1],
  ])(
    'with a hold that only Dana has received, a log of %s leaves %d alerts on both phones',
    async (name, expectedCount) => {
      const phones = await openHeldPhones();

      await phones.runConcurrently(() =>
        phones[name].logGiven({ confirmWarnings: () => true }),
      );

      expect(
        [phones.dana, phones.luis].map(phone => phone.listAlerts().length),
      ).toEqual([expectedCount, expectedCount]);
    },
  );
});

test.each([
  ['dana', '20'],
  ['luis', '00'],
])(
  'moving the log of %s to minute %s keeps the answer "given twice"',
  async (name, minute) => {
    const { dana } = await openPhones(...DUPLICATE_LOGS);
    await dana.answer(true);

    await dana.correctTime(name, `${TODAY}T13:${minute}:00.000Z`);

    expect(dana.listDuplicates()).toEqual([]);
  },
);

test.each(['dana', 'luis'])(
  'the dose stays given when the log of %s is undone during a "given once" answer',
  async undoingName => {
    const { runConcurrently, dana, luis } = await openPhones(...DUPLICATE_LOGS);
    const [undoingPhone, answeringPhone] =
      undoingName === 'dana' ? [dana, luis] : [luis, dana];

    await runConcurrently(
      () => undoingPhone.removeLog(undoingName),
      () => answeringPhone.answer(false),
    );

    expect([dana, luis].map(phone => phone.getDose().status)).toEqual([
      'given',
      'given',
    ]);
    expect([dana, luis].map(countAdministrations)).toEqual([1, 1]);
  },
);

test('"given twice" takes precedence over a later concurrent "given once"', async () => {
  const { runConcurrently, dana, luis } = await openPhones(...DUPLICATE_LOGS);

  await runConcurrently(
    () => dana.answer(true),
    () => luis.answer(false),
  );

  expect([dana, luis].map(countAdministrations)).toEqual([2, 2]);
});

test.each([
  [true, 0],
  [false, 1],
])(
  'a repeat with isOrderedRepeat %s leaves %d unanswered duplicates',
  async (isOrdered, expectedCount) => {
    const { dana } = await openPhones(['dana', '02']);

    await dana.logRepeat(isOrdered);

    expect(dana.listDuplicates()).toHaveLength(expectedCount);
  },
);

test.each([
  [false, 2],
  [true, 3],
])(
  'answering wasGivenTwice %s for one ordered repeat logged on two phones leaves %d administrations',
  async (wasGivenTwice, expectedCount) => {
    const { runConcurrently, dana, luis } = await openPhones(['dana', '02']);
    await runConcurrently(
      () => dana.logRepeat(true),
      () => luis.logRepeat(true),
    );

    await dana.answer(wasGivenTwice);

    expect(dana.listDuplicates()).toEqual([]);
    expect(countAdministrations(dana)).toBe(expectedCount);
  },
);
