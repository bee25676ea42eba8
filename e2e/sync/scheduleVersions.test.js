import { afterEach, describe, expect, test } from 'vitest';
import { buildSchedule } from '../../dev/testing/doseFixtures';
import { ENTRIES_REQUEST } from '../../dev/testing/requestPatterns';
import { formatDoseAmount } from '../../src/domain/format/doseFormats';
import { getScheduleVersions } from '../../src/domain/medications/scheduleVersions';
import { addDays, addMinutes } from '../../src/domain/time/dates';
import { toLocalDate } from '../../src/domain/time/timeZones';
import { selectDoses } from '../../src/store/selectors/doseSelectors';
import {
  createFamily,
  openPhone,
  setUpServer,
  syncAll,
} from './support/createFamily';

const server = setUpServer();

afterEach(() => server.clock.setNow(null));

const ORIGINAL = buildSchedule({
  doseAmount: 7.5,
  times: ['20:00'],
  startDate: '2020-01-01',
});

/** Returns Dana's, Luis's and Rose's phones, which share 7.5 mg daily at 20:00, and shortcuts. */
async function createScenario() {
  const family = await createFamily(server, ['Dana', 'Luis', 'Rose']);
  const { phones, patientId } = family;
  const id = await family.createSharedRecord('medication', {
    schedules: [ORIGINAL],
  });
  const today = toLocalDate(server.clock.getNow(), 'America/New_York');
  const getMedication = phone => phone.getRecord(patientId, 'medication', id);

  /** Saves the form on `phone`, a minute after the previous edit. */
  function editSchedule(phone, changes, options) {
    server.clock.setNow(addMinutes(server.clock.getNow(), 1));
    phones.forEach(({ adapters }) => adapters.clock.advanceMinutes(1));
    const medication = getMedication(phone);
    return phone.services.medications.updateMedication({
      medication,
      fields: {
        name: medication.name,
        schedules: [{ ...ORIGINAL, ...changes }],
      },
      ...options,
    });
  }

  function keepVersion(phone, doseAmount) {
    const medication = getMedication(phone);
    const version = getScheduleVersions(medication, today).find(
      ({ schedules }) => schedules[0].doseAmount === doseAmount,
    );
    return phone.services.medications.keepVersion({
      medication,
      fields: { schedules: version.schedules },
    });
  }

  /** Runs each `[phone, write]` offline and in order, then reconnects in `arrivalOrder`. */
  async function writeOffline(
    writes,
    arrivalOrder = writes.map((_, index) => index),
  ) {
    await Promise.all(writes.map(([phone]) => phone.setOnline(false)));
    for (const [phone, write] of writes) {
      await write(phone);
    }
    for (const index of arrivalOrder) {
      await writes[index][0].setOnline(true);
    }
    await syncAll(phones);
  }

  function getNextDose(phone) {
    const date = addDays(today, 2);
    return phone.select(
      selectDoses,
      patientId,
      date,
      date,
      server.clock.getNow(),
    )[0];
  }

  return {
    ...family,
    id,
    getMedication,
    editSchedule,
    keepVersion,
    writeOffline,
    getNextDose,
    lowerAmount: phone => editSchedule(phone, { doseAmount: 5 }),
    moveTime: phone => editSchedule(phone, { times: ['19:00'] }),
    listAmounts: () =>
      phones.map(phone =>
        formatDoseAmount(getNextDose(phone)).split(' or ').sort().join(' or '),
      ),
  };
}

async function createConflict(arrivalOrder) {
  const scenario = await createScenario();
  const [dana, luis] = scenario.phones;
  await scenario.writeOffline(
    [
      [dana, scenario.lowerAmount],
      [luis, scenario.moveTime],
    ],
    arrivalOrder,
  );
  return scenario;
}

const onEveryPhone = text => [text, text, text];

describe.each([
  ['the earlier edit arrives first', [0, 1]],
  ['the later edit arrives first', [1, 0]],
])('when %s', (_, arrivalOrder) => {
  test('every phone states both amounts', async () => {
    const { listAmounts } = await createConflict(arrivalOrder);
    expect(listAmounts()).toEqual(onEveryPhone('5 mg or 7.5 mg'));
  });

  test('the later edit is stored, and only the loser gets a notice', async () => {
    const { phones, getNextDose } = await createConflict(arrivalOrder);
    expect(
      phones.map(phone => [
        getNextDose(phone).scheduledTime,
        phone.getNotices().length,
      ]),
    ).toEqual([
      ['19:00', 1],
      ['19:00', 0],
      ['19:00', 0],
    ]);
  });

  test.each([5, 7.5])(
    'keeping %d mg on a third phone resolves it on all',
    async doseAmount => {
      const { phones, keepVersion, listAmounts } =
        await createConflict(arrivalOrder);
      await keepVersion(phones[2], doseAmount);
      await phones[2].syncNow();
      await syncAll(phones);
      expect(listAmounts()).toEqual(onEveryPhone(`${doseAmount} mg`));
    },
  );
});

test('two phones of one account produce two versions', async () => {
  const scenario = await createScenario();
  const [dana] = scenario.phones;
  const tablet = await openPhone(server, dana.user);
  await scenario.writeOffline([
    [tablet, scenario.lowerAmount],
    [dana, scenario.moveTime],
  ]);
  expect(scenario.listAmounts()).toEqual(onEveryPhone('5 mg or 7.5 mg'));
});

test('equal edits are no conflict', async () => {
  const { phones, lowerAmount, writeOffline, getMedication } =
    await createScenario();
  await writeOffline([
    [phones[0], lowerAmount],
    [phones[1], lowerAmount],
  ]);
  expect(getMedication(phones[2]).scheduleVersions).toBeNull();
  expect(phones.flatMap(phone => phone.getNotices())).toEqual([]);
});

test('a second offline edit replaces only its own phone’s version', async () => {
  const {
    phones,
    lowerAmount,
    moveTime,
    editSchedule,
    writeOffline,
    listAmounts,
  } = await createScenario();
  await writeOffline([
    [phones[0], lowerAmount],
    [phones[1], moveTime],
    [phones[1], phone => editSchedule(phone, { doseAmount: 10 })],
  ]);
  expect(listAmounts()).toEqual(onEveryPhone('10 mg or 5 mg'));
});

test.each([
  ['different versions conflict again', 7.5, '5 mg or 7.5 mg'],
  ['the same version resolve it', 5, '5 mg'],
])('two offline choices of %s', async (_, otherAmount, expectedAmount) => {
  const { phones, keepVersion, writeOffline, listAmounts } =
    await createConflict();
  await writeOffline([
    [phones[0], phone => keepVersion(phone, 5)],
    [phones[2], phone => keepVersion(phone, otherAmount)],
  ]);
  expect(listAmounts()).toEqual(onEveryPhone(expectedAmount));
});

test('an edit of the instructions leaves the versions unresolved', async () => {
  const { phones, id, editRecord, listAmounts } = await createConflict();
  await editRecord(phones[2], 'medication', id, { instructions: 'With food' });
  await phones[2].syncNow();
  await syncAll(phones);
  expect(listAmounts()).toEqual(onEveryPhone('5 mg or 7.5 mg'));
});

describe('resuming with another amount', () => {
  /** Resumes with 5 mg on Dana's phone, whose update of the medication gets `response`, if any. */
  async function resumeWithResponse(response) {
    const scenario = await createScenario();
    const { phones, id } = scenario;
    await scenario.createSharedRecord('medicationHold', {
      medicationId: id,
      startsAt: '2020-01-01T00:00:00.000Z',
      endsAt: null,
    });
    phones[0].intercept(ENTRIES_REQUEST, ({ config, forward }) =>
      response && JSON.parse(config.data).entityId === id
        ? { ...response, headers: {}, config }
        : forward(),
    );
    await scenario.editSchedule(
      phones[0],
      { doseAmount: 5 },
      { isResuming: true },
    );
    // More failures than the queue needs to let other records go ahead.
    for (let count = 0; count < 6; count += 1) {
      await phones[0].syncNow();
    }
    await phones[1].syncNow();
    return scenario.getNextDose(phones[1]);
  }

  test('makes the new amount due on another phone', async () => {
    expect(await resumeWithResponse(null)).toMatchObject({
      status: 'due',
      doseAmount: 5,
    });
  });

  test.each([
    ['keeps failing', { status: 503, data: 'Unavailable' }],
    [
      'is refused',
      {
        status: 422,
        data: { error: { code: 'invalid_input', message: 'Refused.' } },
      },
    ],
  ])('keeps the hold while the new amount %s', async (_, response) => {
    expect((await resumeWithResponse(response)).status).toBe('held');
  });
});
