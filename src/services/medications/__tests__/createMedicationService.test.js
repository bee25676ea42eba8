import { addFakePubchem } from '../../../../dev/fakes/pubchem';
import {
  TEST_NOW,
  createTestFamily,
  createTestPhone,
} from '../../../../dev/testing/createTestPhone';
import {
  buildDoseLog,
  buildMedication,
  buildSchedule,
  generateTestDoses,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { addMinutes } from '../../../domain/time/dates';
import {
  selectPendingMutations,
  selectRecord,
  selectRecords,
} from '../../../store/selectors';
import { selectDoseAlerts } from '../../../store/selectors/doseWarningSelectors';

jest.useFakeTimers();

const FIELDS = {
  name: 'Aspirin',
  route: 'oral',
  instructions: null,
  schedules: [buildSchedule()],
};

/** Returns a phone whose PubChem responses wait for `releasePubchem()`. Senna is already stored. */
async function createScenario() {
  const family = createTestFamily();
  const { patientId, api } = family;
  family.addRecord('medication', {
    ...buildMedication('Senna'),
    pubchemCid: 5199,
  });
  const pubchemRequests = [];
  let releaseResponses;
  const release = new Promise(resolve => {
    releaseResponses = resolve;
  });
  const adapter = addFakePubchem(api.httpAdapter);
  async function httpAdapter(config) {
    if (config.url.includes('pubchem')) {
      pubchemRequests.push(config);
      await release;
    }
    return adapter(config);
  }
  const { store, services } = await createTestPhone(family, {
    adapters: { httpAdapter },
  });
  const getMedication = id =>
    selectRecord(store.getState(), patientId, 'medication', id);

  return {
    ...family,
    ...services.medications,
    pubchemRequests,
    getMedication,
    syncNow: services.sync.syncNow,
    createAspirin: () =>
      services.medications.createMedication({
        patientId,
        id: 'aspirin',
        fields: FIELDS,
      }),
    editMedication: (id, changes) =>
      services.medications.updateMedication({
        medication: getMedication(id),
        fields: { ...FIELDS, name: getMedication(id).name, ...changes },
      }),
    getRecords: type => selectRecords(store.getState(), patientId, type),
    listAlerts: () =>
      selectDoseAlerts(store.getState(), patientId, family.clock.getNow()),
    getQueue: () => selectPendingMutations(store.getState()),
    async releasePubchem() {
      releaseResponses();
      await jest.advanceTimersByTimeAsync(1000);
    },
  };
}

describe('the PubChem lookup', () => {
  test('does not delay the save', async () => {
    const scenario = await createScenario();
    await scenario.createAspirin();
    expect(scenario.getMedication('aspirin').pubchemCid).toBeNull();
  });

  test('stores the CID after the save', async () => {
    const scenario = await createScenario();
    await scenario.createAspirin();
    await scenario.releasePubchem();
    expect(scenario.getMedication('aspirin').pubchemCid).toBe(2244);
  });

  test('sends no Authorization header', async () => {
    const scenario = await createScenario();
    await scenario.createAspirin();
    await scenario.releasePubchem();
    expect(scenario.pubchemRequests[0].headers.Authorization).toBeUndefined();
  });

  test('discards a CID that arrives after a rename', async () => {
    const scenario = await createScenario();
    await scenario.createAspirin();
    await scenario.editMedication('aspirin', { name: 'Magic mouthwash' });
    await scenario.releasePubchem();
    expect(scenario.getMedication('aspirin')).toMatchObject({
      name: 'Magic mouthwash',
      pubchemCid: null,
    });
  });

  test('clears the old CID on a rename', async () => {
    const scenario = await createScenario();
    await scenario.editMedication('senna', { name: 'Lactulose' });
    expect(scenario.getMedication('senna').pubchemCid).toBeNull();
  });
});

test('an edit of only the instructions sends no other field', async () => {
  const scenario = await createScenario();
  scenario.api.setOnline(false);
  await scenario.editMedication('senna', { instructions: 'With food' });
  expect(scenario.getQueue().map(({ fields }) => fields)).toEqual([
    { instructions: 'With food' },
  ]);
});

test('an edit that began before a stop leaves the medication stopped', async () => {
  const scenario = await createScenario();
  const medication = scenario.getMedication('senna');
  await scenario.stopMedication({ medication });
  await scenario.updateMedication({
    medication,
    fields: {
      ...FIELDS,
      name: 'Senna',
      schedules: [buildSchedule({ doseAmount: 1 })],
    },
  });
  expect(scenario.getMedication('senna').active).toBe(false);
});

describe('an edit that began before another schedule edit', () => {
  async function createConcurrentEdit(otherChanges) {
    const scenario = await createScenario();
    const medication = scenario.getMedication('senna');
    await scenario.editMedication('senna', {
      schedules: [buildSchedule(otherChanges)],
    });
    return {
      ...scenario,
      saveEdit: changes =>
        scenario.updateMedication({
          medication,
          fields: { ...FIELDS, name: 'Senna', ...changes },
        }),
      listDoses: fromDate =>
        generateTestDoses({
          medications: [scenario.getMedication('senna')],
          doseLogs: scenario.getRecords('doseLog'),
          fromDate,
        }),
    };
  }

  test('keeps the other amount on the day that has passed since', async () => {
    const scenario = await createConcurrentEdit({ doseAmount: 2 });
    scenario.clock.advanceMinutes(24 * 60);
    await scenario.saveEdit({ schedules: [buildSchedule({ doseAmount: 1 })] });
    expect(scenario.listDoses('2027-01-10')).toMatchObject([{ doseAmount: 2 }]);
  });

  test('yields no second dose after the other time was logged', async () => {
    const scenario = await createConcurrentEdit({ times: ['09:00'] });
    scenario.addRecord(
      'doseLog',
      buildDoseLog(scenario.getMedication('senna'), '2027-01-10 09:00'),
    );
    await scenario.syncNow();
    await scenario.saveEdit({ schedules: [buildSchedule({ doseAmount: 1 })] });
    expect(scenario.listDoses('2027-01-10')).toMatchObject([
      { status: 'given' },
    ]);
  });

  test('keeps the other schedule when it changes only the instructions', async () => {
    const scenario = await createConcurrentEdit({ doseAmount: 2 });
    await scenario.saveEdit({ instructions: 'With food' });
    expect(scenario.listDoses('2027-01-11')).toMatchObject([{ doseAmount: 2 }]);
  });
});

test('stopMedication sets stoppedAt and clears active', async () => {
  const scenario = await createScenario();
  await scenario.stopMedication({
    medication: scenario.getMedication('senna'),
  });
  expect(scenario.getMedication('senna')).toMatchObject({
    active: false,
    stoppedAt: TEST_NOW,
  });
});

test('a restart raises no alert for a dose that was given early, just before the stop', async () => {
  const scenario = await createScenario();
  const medication = {
    ...buildMedication('Lactulose', { times: ['10:00'] }),
    active: false,
    stoppedAt: parseLocalTime('2027-01-10 09:50'),
  };
  scenario.addRecord('medication', medication);
  scenario.addRecord(
    'doseLog',
    buildDoseLog(medication, '2027-01-10 10:00', { givenAt: TEST_NOW }),
  );
  scenario.clock.advanceMinutes(24 * 60);
  await scenario.syncNow();
  await scenario.editMedication('lactulose', {
    schedules: [buildSchedule({ startDate: '2027-01-11' })],
  });
  expect(scenario.listAlerts()).toEqual([]);
});

test('resumeMedication ends every current hold and keeps a planned one', async () => {
  const scenario = await createScenario();
  const { patientId } = scenario;
  [-120, -60, 60].forEach(minuteCount =>
    scenario.addRecord('medicationHold', {
      id: String(minuteCount),
      medicationId: 'senna',
      startsAt: addMinutes(TEST_NOW, minuteCount),
      endsAt: null,
    }),
  );
  await scenario.syncNow();
  await scenario.resumeMedication({ patientId, medicationId: 'senna' });
  const holds = scenario.getRecords('medicationHold');
  expect(Object.fromEntries(holds.map(hold => [hold.id, hold.endsAt]))).toEqual(
    { '-120': TEST_NOW, '-60': TEST_NOW, 60: null },
  );
});

test('deleteMedication deletes its holds and photos and keeps its logs', async () => {
  const scenario = await createScenario();
  const entityTypes = ['medicationHold', 'medicationPhoto', 'doseLog'];
  const medicationId = 'senna';
  scenario.addRecord('medicationHold', { medicationId, startsAt: TEST_NOW });
  scenario.addRecord('medicationPhoto', { medicationId, isUploaded: true });
  scenario.addRecord('doseLog', {
    medicationId,
    medicationName: 'Senna',
    status: 'given',
    givenAt: TEST_NOW,
    doseAmount: 1,
    doseUnit: 'tablet',
  });
  await scenario.syncNow();
  await scenario.deleteMedication(scenario.getMedication('senna'));
  expect(entityTypes.map(type => scenario.getRecords(type).length)).toEqual([
    0, 0, 1,
  ]);
});

test('a resume with a new amount makes the end of the hold depend on that amount', async () => {
  const scenario = await createScenario();
  scenario.addRecord('medicationHold', {
    medicationId: 'senna',
    startsAt: addMinutes(TEST_NOW, -60),
  });
  await scenario.syncNow();
  scenario.api.setOnline(false);
  await scenario.updateMedication({
    medication: scenario.getMedication('senna'),
    fields: { name: 'Senna', schedules: [buildSchedule({ doseAmount: 1 })] },
    isResuming: true,
  });
  expect(scenario.getQueue()).toMatchObject([
    { entityId: 'senna' },
    { entityType: 'medicationHold', prerequisiteId: 'senna' },
  ]);
});

test.each([
  [false, 'late'],
  [true, 'untracked'],
])(
  'with startsWithNextDose %s, the elapsed dose of a new medication is %s',
  async (startsWithNextDose, expectedStatus) => {
    const scenario = await createScenario();
    await scenario.createMedication({
      patientId: scenario.patientId,
      id: 'aspirin',
      fields: { ...FIELDS, startsWithNextDose },
    });
    const [dose] = generateTestDoses({
      medications: [scenario.getMedication('aspirin')],
      fromDate: '2027-01-10',
      now: TEST_NOW,
    });
    expect(dose.status).toBe(expectedStatus);
  },
);
