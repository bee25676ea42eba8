import { screen, within } from '@testing-library/react-native';
import range from 'lodash/range';
import { buildAppointment } from '../../../../dev/testing/carePlans';
import {
  buildMedication,
  buildSchedule,
} from '../../../../dev/testing/doseFixtures';
import { createTestPhone } from '../../../../dev/testing/createTestPhone';
import {
  TEST_NOW,
  advanceTime,
  createTestFamily,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { UnseenSection } from '../../../components/activity/UnseenSection';

const APPOINTMENT = buildAppointment({
  location: null,
  providerId: null,
  notes: null,
});

async function writeAsLuis(family, write) {
  const phonePromise = createTestPhone(family, { user: family.luis });
  await advanceTime();
  await write((await phonePromise).services.records);
  await advanceTime();
}

const updateAsLuis = (family, update) =>
  writeAsLuis(family, records => records.updateRecord(update));

/** Returns a family in which Luis has lowered the 10 AM dose from 50 to 25 mg. */
async function createFamilyWithChange() {
  const family = createTestFamily();
  const { id, ...fields } = buildMedication('Mercaptopurine', {
    doseAmount: 50,
    times: ['10:00'],
    startDate: '2027-01-10',
  });
  const record = family.addRecord('medication', fields);
  await updateAsLuis(family, {
    entityType: 'medication',
    record,
    fields: {
      schedules: [buildSchedule({ ...fields.schedules[0], doseAmount: 25 })],
    },
  });
  return family;
}

describe('an unseen change', () => {
  test('is named on Home', async () => {
    await renderApp(await createFamilyWithChange());

    expect(screen.getByText('Mercaptopurine is now 25 mg')).toBeOnTheScreen();
  });

  test('marks its dose with the former amount and the author', async () => {
    await renderApp(await createFamilyWithChange());

    expect(screen.getByText('Was 50 mg · Luis, today')).toBeOnTheScreen();
  });

  test('stays above the timeline after 30 appointments are added', async () => {
    const family = await createFamilyWithChange();
    await writeAsLuis(family, async records => {
      for (const title of range(30).map(index => `Visit ${index}`)) {
        await records.createRecord({
          patientId: family.patientId,
          entityType: 'appointment',
          fields: { ...APPOINTMENT, title },
        });
      }
    });
    await renderApp(family);

    await press(/31 changes since you last looked/);

    expect(
      within(screen.UNSAFE_getByType(UnseenSection)).getByText(
        'Mercaptopurine',
      ),
    ).toBeOnTheScreen();
  });

  test('leaves Home once it is marked as seen', async () => {
    await renderApp(await createFamilyWithChange());

    await press(/1 change since you last looked/);
    await press('Mark as seen');
    await press('Back');

    expect(screen.queryByText(/since you last looked|Was 50 mg/)).toBeNull();
  });
});

test('the Health filter lists an entry without the plan changes', async () => {
  const family = await createFamilyWithChange();
  family.addRecord('moodEntry', { score: 4, at: TEST_NOW }, family.luis);
  await renderApp(family);

  await press(/1 change since you last looked/);
  await press('Health', 'radio');

  expect(
    ['Mood: Good', 'Since you last looked'].map(text =>
      Boolean(screen.queryByText(text)),
    ),
  ).toEqual([true, false]);
});

test('a moved appointment’s sheet names its former time and who moved it', async () => {
  const family = createTestFamily();
  const record = family.addRecord('appointment', {
    title: 'Lumbar puncture',
    type: 'chemo',
    start: '2027-01-11T16:00:00.000Z',
    end: '2027-01-11T17:00:00.000Z',
  });
  await updateAsLuis(family, {
    entityType: 'appointment',
    record,
    fields: { start: '2027-01-11T14:30:00.000Z' },
  });
  await renderApp(family);

  await press(/^Lumbar puncture$/);

  expect(
    screen.getByText('Was 11:00 AM · Luis moved it today'),
  ).toBeOnTheScreen();
});
