import sortBy from 'lodash/sortBy';
import {
  OLD_INSTANT,
  createFamilyPhone,
} from '../../../../dev/testing/createSyncScenario';
import {
  TEST_NOW,
  createTestFamily,
} from '../../../../dev/testing/createTestPhone';
import {
  buildDoseLog,
  buildMedication,
  buildSchedule,
} from '../../../../dev/testing/doseFixtures';
import { SYNC_REQUEST } from '../../../../dev/testing/requestPatterns';
import { selectPatients, selectUser } from '../../../store/selectors';
import {
  selectIsMissingFromBackup,
  selectMissingWrites,
} from '../../../store/selectors/syncSelectors';

jest.useFakeTimers();

const MEDICATION = buildMedication('Mercaptopurine', { doseAmount: 50 });
const { id: LOG_ID, ...DOSE_LOG } = buildDoseLog(
  MEDICATION,
  '2027-01-10 08:00',
);
const MOOD = { score: 3, at: TEST_NOW };
const HALF_DOSE = { schedules: [buildSchedule({ doseAmount: 25 })] };

/** Returns Dana's and Luis's synced phones, with a backup that holds one medication and one mood. */
async function createScenario() {
  const family = createTestFamily();
  const { api, clock, patientId } = family;
  family.addRecord('medication', MEDICATION);
  family.addRecord('moodEntry', { ...MOOD, id: 'mood' });

  async function signIn(phone, user) {
    await phone.services.session.completeSignIn(api.createSession(user.id));
    await phone.syncNow();
  }

  async function openPhone(user) {
    const phone = createFamilyPhone(family);
    await phone.services.lifecycle.launch();
    await signIn(phone, user);
    return phone;
  }

  const dana = await openPhone(family.dana);
  const luis = await openPhone(family.luis);

  async function syncBoth() {
    for (const phone of [dana, luis, dana]) {
      await phone.syncNow();
    }
  }

  /** Runs a write a minute later, and syncs both phones unless the writing one is offline. */
  async function write(phone, method, parameters) {
    clock.advanceMinutes(1);
    await phone.services.records[method](parameters);
    await phone.syncNow();
    if (phone.adapters.networkMonitor.isOnline()) {
      await syncBoth();
    }
  }

  const restoreBackup = api.createBackup();
  return {
    family,
    dana,
    luis,
    openPhone,
    signIn,
    syncBoth,
    restore() {
      clock.advanceMinutes(60);
      restoreBackup();
    },
    create: (phone, entityType, fields, id) =>
      write(phone, 'createRecord', { patientId, entityType, fields, id }),
    edit: (phone, entityType, id, fields) =>
      write(phone, 'updateRecord', {
        entityType,
        record: phone.getRecord(patientId, entityType, id),
        fields,
      }),
    remove: (phone, entityType, id) =>
      write(phone, 'deleteRecord', {
        entityType,
        record: phone.getRecord(patientId, entityType, id),
      }),
    getStored: entityType => api.getRecords(patientId, entityType),
    getMissing: phone => phone.select(selectMissingWrites, patientId),
  };
}

describe("the user's own lost write", () => {
  test('of a dose log is sent again with its id, author and time', async () => {
    const { dana, create, restore, getStored } = await createScenario();
    await create(dana, 'doseLog', DOSE_LOG, LOG_ID);
    const [{ loggedBy, loggedAt }] = getStored('doseLog');
    restore();
    await dana.syncNow();
    expect(getStored('doseLog')).toMatchObject([
      { ...DOSE_LOG, id: LOG_ID, loggedBy, loggedAt },
    ]);
  });

  test('of an edit is sent again', async () => {
    const { dana, edit, restore, getStored } = await createScenario();
    await edit(dana, 'medication', MEDICATION.id, HALF_DOSE);
    restore();
    await dana.syncNow();
    expect(getStored('medication')).toMatchObject([HALF_DOSE]);
  });

  test('of a delete is sent again', async () => {
    const { luis, remove, restore, getStored } = await createScenario();
    await remove(luis, 'moodEntry', 'mood');
    restore();
    await luis.syncNow();
    expect(getStored('moodEntry')).toEqual([]);
  });

  test('in a month that is not loaded is sent again', async () => {
    const { dana, create, restore, getStored } = await createScenario();
    await create(dana, 'moodEntry', { ...MOOD, at: OLD_INSTANT });
    restore();
    dana.replaceProcess();
    await dana.services.lifecycle.runBackgroundTask();
    expect(getStored('moodEntry')).toHaveLength(2);
  });

  test('is sent before a queued edit of the same record', async () => {
    const { dana, create, edit, restore, getStored } = await createScenario();
    await create(dana, 'doseLog', DOSE_LOG, LOG_ID);
    await dana.setOnline(false);
    await edit(dana, 'doseLog', LOG_ID, { note: 'With food' });
    restore();
    await dana.setOnline(true);
    expect(getStored('doseLog')).toMatchObject([{ note: 'With food' }]);
  });

  test("merges with another caregiver's edit after the restore", async () => {
    const { dana, luis, edit, restore, getStored } = await createScenario();
    await edit(dana, 'medication', MEDICATION.id, HALF_DOSE);
    await dana.setOnline(false);
    restore();
    await luis.syncNow();
    for (const instructions of ['With food', 'At night', 'Without milk']) {
      await edit(luis, 'medication', MEDICATION.id, { instructions });
    }
    await dana.setOnline(true);
    expect(getStored('medication')).toMatchObject([
      { ...HALF_DOSE, instructions: 'Without milk' },
    ]);
  });

  test('keeps an allergy that was added after the restore', async () => {
    const { family, dana, luis, edit, restore, getStored } =
      await createScenario();
    await edit(dana, 'patient', family.patientId, { allergies: ['latex'] });
    await dana.setOnline(false);
    restore();
    await luis.syncNow();
    await edit(luis, 'patient', family.patientId, { allergies: ['sulfa'] });
    await dana.setOnline(true);
    expect(getStored('patient')[0].allergies).toEqual(['sulfa', 'latex']);
  });

  test("of an edit is sent when the other caregiver's record is back", async () => {
    const { dana, luis, create, edit, restore, syncBoth, getStored } =
      await createScenario();
    await create(luis, 'doseLog', DOSE_LOG, LOG_ID);
    await luis.setOnline(false);
    await edit(dana, 'doseLog', LOG_ID, { note: 'With food' });
    restore();
    await dana.syncNow();
    await luis.setOnline(true);
    await syncBoth();
    expect(getStored('doseLog')).toMatchObject([{ note: 'With food' }]);
  });

  test('stays visible while the download fails', async () => {
    const { family, dana, create, restore } = await createScenario();
    await create(dana, 'doseLog', DOSE_LOG, LOG_ID);
    restore();
    dana.replaceResponses(SYNC_REQUEST, { status: 500, data: '' });
    await dana.syncNow();
    await dana.restart();
    expect(dana.select(selectPatients)).toHaveLength(1);
    expect(dana.getRecords(family.patientId, 'doseLog')).toHaveLength(1);
  });
});

describe("another caregiver's lost write", () => {
  async function loseLuisLog() {
    const scenario = await createScenario();
    await scenario.create(scenario.luis, 'doseLog', DOSE_LOG, LOG_ID);
    scenario.restore();
    await scenario.dana.syncNow();
    return scenario;
  }

  test('is listed with its author, also after a restart', async () => {
    const { dana, getMissing } = await loseLuisLog();
    await dana.restart();
    expect(getMissing(dana)).toMatchObject([
      { operation: 'create', userName: 'Luis', record: { id: LOG_ID } },
    ]);
  });

  test('is not sent under this user’s name', async () => {
    const { getStored } = await loseLuisLog();
    expect(getStored('doseLog')).toEqual([]);
  });

  test('is no longer listed once its author has sent it again', async () => {
    const { dana, syncBoth, getMissing } = await loseLuisLog();
    await syncBoth();
    expect(getMissing(dana)).toEqual([]);
  });

  test('of a dose amount stays listed after an edit of another field', async () => {
    const { dana, luis, edit, restore, getMissing } = await createScenario();
    await edit(luis, 'medication', MEDICATION.id, HALF_DOSE);
    await luis.setOnline(false);
    restore();
    await dana.syncNow();
    await edit(dana, 'medication', MEDICATION.id, { instructions: 'At night' });
    expect(getMissing(dana)).toMatchObject([{ fields: HALF_DOSE }]);
  });
});

describe('two unresolved schedule versions', () => {
  const DOUBLE_DOSE = { schedules: [buildSchedule({ doseAmount: 100 })] };

  /** Dana saves 25 mg and Luis, offline, 100 mg. A further backup holds only the first. */
  async function createVersions() {
    const scenario = await createScenario();
    const { family, dana, luis, edit, syncBoth } = scenario;
    await luis.setOnline(false);
    await edit(dana, 'medication', MEDICATION.id, HALF_DOSE);
    const restoreLaterBackup = family.api.createBackup();
    await edit(luis, 'medication', MEDICATION.id, DOUBLE_DOSE);
    await luis.setOnline(true);
    await syncBoth();
    return { ...scenario, restoreLaterBackup };
  }

  function listVersions({ getStored }) {
    return sortBy(getStored('medication')[0].scheduleVersions, 'at');
  }

  test.each(['dana', 'luis'])(
    'are both back when %s reconnects first',
    async name => {
      const scenario = await createVersions();
      scenario.restore();
      await scenario[name].syncNow();
      await scenario.syncBoth();
      expect(listVersions(scenario)).toMatchObject([HALF_DOSE, DOUBLE_DOSE]);
    },
  );

  test('are both back when the backup holds the first', async () => {
    const scenario = await createVersions();
    scenario.restoreLaterBackup();
    await scenario.syncBoth();
    expect(listVersions(scenario)).toMatchObject([HALF_DOSE, DOUBLE_DOSE]);
  });

  test('keep the later one listed while only the earlier one is back', async () => {
    const { dana, restore, getMissing } = await createVersions();
    restore();
    await dana.syncNow();
    await dana.syncNow();
    expect(getMissing(dana)).toMatchObject([{ fields: DOUBLE_DOSE }]);
  });
});

describe('a removal after the backup', () => {
  async function loseRemoval() {
    const scenario = await createScenario();
    const { clock, patientId, luis } = scenario.family;
    clock.advanceMinutes(1);
    await scenario.dana.services.team.removeCaregiver({
      patientId,
      userId: luis.id,
    });
    scenario.restore();
    return scenario;
  }

  test("is repeated by the owner's phone", async () => {
    const { dana, luis } = await loseRemoval();
    await dana.syncNow();
    await luis.syncNow();
    expect(luis.select(selectPatients)).toEqual([]);
  });

  test('is repeated after a failed request', async () => {
    const { dana, luis } = await loseRemoval();
    const endFailures = dana.replaceResponses(/^DELETE /, { status: 503 });
    await dana.syncNow();
    endFailures();
    await dana.syncNow();
    await luis.syncNow();
    expect(luis.select(selectPatients)).toEqual([]);
  });

  test('is not repeated for a caregiver who has joined again since', async () => {
    const { family, dana, luis } = await loseRemoval();
    const member = { patientId: family.patientId, userId: family.luis.id };
    family.api.removeMember(member);
    family.api.addMember(member);
    await dana.syncNow();
    await luis.syncNow();
    expect(luis.select(selectPatients)).toHaveLength(1);
  });
});

test('a phone that was behind the backup sends and lists nothing', async () => {
  const { family, dana, luis, edit, getMissing, getStored } =
    await createScenario();
  await dana.setOnline(false);
  await edit(luis, 'moodEntry', 'mood', { score: 5 });
  family.api.changeDatabaseEpoch();
  await dana.setOnline(true);
  expect(getMissing(dana)).toEqual([]);
  expect(getStored('moodEntry')).toMatchObject([{ score: 5 }]);
});

test('a pull that arrives after the restore adds nothing to the former copy', async () => {
  const { family, dana, restore } = await createScenario();
  family.addRecord('moodEntry', MOOD);
  dana.intercept(SYNC_REQUEST, ({ forward }) => {
    restore();
    family.addRecord('doseLog', DOSE_LOG);
    return forward();
  });
  await dana.syncNow();
  expect(dana.getRecords(family.patientId, 'doseLog')).toEqual([]);
});

test('a removal before the backup is reported as a removal', async () => {
  const { family, luis } = await createScenario();
  family.api.removeMember({
    patientId: family.patientId,
    userId: family.luis.id,
  });
  family.api.changeDatabaseEpoch();
  await luis.syncNow();
  expect(luis.select(selectPatients)).toEqual([]);
  expect(luis.getNotices()).toContainEqual(
    expect.objectContaining({ type: 'patientRemoved' }),
  );
});

describe('a patient that the backup lacks', () => {
  const MATEO = {
    id: 'mateo',
    name: 'Mateo',
    dateOfBirth: '2019-05-01',
    allergies: ['latex'],
    timeZone: 'America/New_York',
  };

  async function loseMateo() {
    const scenario = await createScenario();
    const { family, dana } = scenario;
    family.clock.advanceMinutes(1);
    await dana.services.patients.createPatient(MATEO);
    await dana.services.records.createRecord({
      patientId: MATEO.id,
      entityType: 'moodEntry',
      fields: MOOD,
    });
    await dana.syncNow();
    scenario.restore();
    await dana.syncNow();
    return scenario;
  }

  test('stays on the phone and is not reported as a removal', async () => {
    const { dana } = await loseMateo();
    expect(dana.select(selectIsMissingFromBackup, MATEO.id)).toBe(true);
    expect(dana.getRecords(MATEO.id, 'moodEntry')).toHaveLength(1);
    expect(dana.getNotices()).toMatchObject([{ type: 'serverRestored' }]);
  });

  test('gets its records back when the owner adds it again', async () => {
    const { family, dana } = await loseMateo();
    await dana.services.patients.recreatePatient(
      dana.select(selectPatients)[0],
    );
    expect(family.api.getRecords(MATEO.id, 'patient')).toMatchObject([MATEO]);
    expect(family.api.getRecords(MATEO.id, 'moodEntry')).toHaveLength(1);
  });

  test('can be removed from the phone', async () => {
    const { dana } = await loseMateo();
    await dana.services.patients.discardCopy(MATEO.id);
    expect(dana.dumpStorage()).not.toContain('Mateo');
  });
});

describe('a user whom the backup lacks', () => {
  /** Rosa has one sent and one queued record, and signs up again after the restore. */
  async function loseRosa() {
    const scenario = await createScenario();
    const { api, clock, patientId } = scenario.family;
    const addRosa = () =>
      api.addUser({ email: 'rosa@example.com', displayName: 'Rosa' });
    clock.advanceMinutes(1);
    const user = addRosa();
    api.addMember({ patientId, userId: user.id });
    const rosa = await scenario.openPhone(user);
    await scenario.create(rosa, 'moodEntry', MOOD);
    await rosa.setOnline(false);
    await scenario.create(rosa, 'doseLog', DOSE_LOG);
    scenario.restore();
    await rosa.setOnline(true);
    await scenario.signIn(rosa, addRosa());
    return { ...scenario, rosa };
  }

  test('keeps the queue under the new user id', async () => {
    const { rosa } = await loseRosa();
    expect(rosa.getQueue()).toMatchObject([{ entityType: 'doseLog' }]);
  });

  test('sends the lost and the queued records after rejoining the team', async () => {
    const { family, rosa, getStored } = await loseRosa();
    const userId = rosa.select(selectUser).id;
    family.api.addMember({ patientId: family.patientId, userId });
    await rosa.syncNow();
    expect(getStored('moodEntry')).toMatchObject([{}, { by: userId }]);
    expect(getStored('doseLog')).toMatchObject([{ loggedBy: userId }]);
  });
});
