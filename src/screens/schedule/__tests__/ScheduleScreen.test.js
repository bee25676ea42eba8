import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  buildMedication,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import {
  advanceTime,
  createTestFamily,
  fill,
  pickValue,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { historyProgressed } from '../../../store/slices/syncSlice';

const POLL_MILLISECONDS = 5000;
const VISIT = {
  id: 'visit',
  title: 'Vincristine',
  type: 'chemo',
  start: parseLocalTime('2027-01-11 09:30'),
  end: parseLocalTime('2027-01-11 11:00'),
  location: 'Clinic 4B',
};

async function openSchedule(records = {}) {
  const family = createTestFamily();
  Object.entries(records).forEach(([entityType, fields]) =>
    family.addRecord(entityType, fields),
  );
  await renderApp(family);
  await press('Schedule', 'tab');
  return family;
}

const listRecords = (family, entityType) =>
  family.api.getRecords(family.patientId, entityType);

describe('agenda', () => {
  const singleDose = buildMedication('Methotrexate', {
    startDate: '2027-01-03',
    endDate: '2027-01-03',
  });

  test('is the empty state for a patient without a plan', async () => {
    await openSchedule();

    expect(screen.getByText('Nothing scheduled yet')).toBeOnTheScreen();
  });

  test('merges doses and appointments in time order', async () => {
    await openSchedule({
      appointment: VISIT,
      medication: buildMedication('Dexamethasone', {
        times: ['08:00', '20:00'],
        startDate: '2027-01-11',
        endDate: '2027-01-11',
      }),
    });

    expect(
      screen
        .getAllByText(/^(Dexamethasone|Vincristine)$/)
        .map(title => title.props.children),
    ).toEqual(['Dexamethasone', 'Vincristine', 'Dexamethasone']);
  });

  test('names the day of a cycle', async () => {
    const recurrence = {
      type: 'cycle',
      anchorDate: '2027-01-07',
      activeDayCount: 5,
      cycleDayCount: 28,
    };
    await openSchedule({
      medication: buildMedication('Dexamethasone', { recurrence }),
    });

    expect(screen.getByText('Day 4 of 5')).toBeOnTheScreen();
  });

  test('lists an overnight appointment on both of its days', async () => {
    const end = parseLocalTime('2027-01-12 10:00');
    await openSchedule({ appointment: { ...VISIT, end } });

    expect(screen.getAllByText('Vincristine')).toHaveLength(2);
  });

  test('counts an appointment that began in an earlier month', async () => {
    const start = parseLocalTime('2026-12-28 09:30');
    await openSchedule({ appointment: { ...VISIT, start } });

    expect(
      screen.getByLabelText('Mon 11 January, 1 appointment'),
    ).toBeOnTheScreen();
  });

  test('counts an early Sunday appointment that ends on Saturday in UTC', async () => {
    const family = createTestFamily({
      patientFields: { timeZone: 'Asia/Tokyo' },
    });
    family.addRecord('appointment', {
      ...VISIT,
      start: '2027-01-09T22:00:00.000Z',
      end: '2027-01-09T23:00:00.000Z',
    });
    await renderApp(family);
    await press('Schedule', 'tab');

    expect(
      screen.getByLabelText(/^Sun 10 January, today, 1 appointment/),
    ).toBeOnTheScreen();
  });

  test('starts at the date chosen in the picker', async () => {
    await openSchedule({ appointment: VISIT });

    await pickValue(/Go to a date/, '2029-06-15');

    expect(screen.getByText('Jun 15, 2029')).toBeOnTheScreen();
  });

  test('shows no dose of an old day until the history is loaded', async () => {
    const family = createTestFamily();
    family.addRecord(
      'medication',
      buildMedication('Famotidine', { startDate: '2026-01-01' }),
    );
    const { store } = await renderApp(family);
    const { patientId } = family;
    act(() => {
      store.dispatch(
        historyProgressed({ patientId, hasUnloadedHistory: true }),
      );
    });
    await press('Schedule', 'tab');

    await pickValue(/Go to a date/, '2026-03-01');

    expect(screen.getAllByLabelText('Loading')).not.toHaveLength(0);
    expect(screen.queryByText('Late')).not.toBeOnTheScreen();
  });

  test('starts 7 days later after Next week', async () => {
    await openSchedule({ appointment: VISIT });

    await press('Next week');

    expect(screen.getByText(/Jan 17$/)).toBeOnTheScreen();
    expect(screen.queryByText('Sunday, Jan 10')).not.toBeOnTheScreen();
  });

  test('a swipe of the week strip selects the same weekday of the next week', async () => {
    await openSchedule({ appointment: VISIT });
    const x = 2 * Dimensions.get('window').width;

    fireEvent(
      screen.getByRole('button', { name: /^Sun 10 January/ }),
      'momentumScrollEnd',
      { nativeEvent: { contentOffset: { x } } },
    );
    await advanceTime();

    expect(
      screen.getByRole('button', { name: 'Sun 17 January, selected' }),
    ).toBeOnTheScreen();
  });

  test('lists the doses of one time below one heading', async () => {
    const family = createTestFamily();
    ['Famotidine', 'Senna'].forEach(name =>
      family.addRecord(
        'medication',
        buildMedication(name, { endDate: '2027-01-10' }),
      ),
    );
    await renderApp(family);

    await press('Schedule', 'tab');

    expect(screen.getAllByRole('heading', { name: '8:00 AM' })).toHaveLength(1);
  });

  test('returns to today from the next week', async () => {
    await openSchedule({ appointment: VISIT });
    await press('Next week');

    await press('Go to today');

    expect(screen.getByText('Sunday, Jan 10')).toBeOnTheScreen();
  });

  test("Given on last week's dose logs it on time if the caregiver says so", async () => {
    const family = await openSchedule({ medication: singleDose });
    await press('Previous week');
    await press(/^Methotrexate$/);

    await press(/^Given: /);
    await advanceTime();
    await press(/^It was given on time/);

    expect(listRecords(family, 'doseLog')).toMatchObject([
      {
        scheduledDate: '2027-01-03',
        givenAt: parseLocalTime('2027-01-03 08:00'),
      },
    ]);
    expect(screen.getByText('Given 8:00 AM by Dana')).toBeOnTheScreen();
  });
});

describe('appointment form', () => {
  async function openVisit() {
    const family = await openSchedule({ appointment: VISIT });
    await press(/^Vincristine$/);
    await press('Edit');
    return family;
  }

  test('saves every field', async () => {
    const family = await openSchedule({ provider: { name: 'Dr. Okafor' } });
    await press('Add an appointment');

    await fill('Title', 'MRI');
    await press('Scan', 'radio');
    await pickValue(/^Ends, time/, '11:45');
    await fill('Location (optional)', 'Radiology');
    await press(/^Provider/);
    await press(/Dr. Okafor/);
    await fill('Notes (optional)', 'No breakfast');
    await press('Save appointment');

    expect(listRecords(family, 'appointment')).toMatchObject([
      {
        title: 'MRI',
        type: 'scan',
        start: parseLocalTime('2027-01-10 10:00'),
        end: parseLocalTime('2027-01-10 11:45'),
        location: 'Radiology',
        providerId: listRecords(family, 'provider')[0].id,
        notes: 'No breakfast',
      },
    ]);
    expect(screen.getByText('Scan · Radiology · Dr. Okafor')).toBeOnTheScreen();
  });

  test('moving the start keeps the duration', async () => {
    const family = await openVisit();

    await pickValue(/^Starts, date/, '2027-01-13');
    await press('Save appointment');

    expect(listRecords(family, 'appointment')).toMatchObject([
      { end: parseLocalTime('2027-01-13 11:00') },
    ]);
  });

  test('an end before the start is refused beside its field', async () => {
    const family = await openVisit();

    await pickValue(/^Ends, time/, '09:00');
    await press('Save appointment');

    expect(screen.getByText('End must come after start.')).toBeOnTheScreen();
    expect(listRecords(family, 'appointment')).toMatchObject([VISIT]);
  });

  test('deleting an edited appointment requires one confirmation and closes the form', async () => {
    const family = await openVisit();
    await fill('Title', 'Changed');

    await press('Delete appointment');
    await press('Delete');

    expect(listRecords(family, 'appointment')).toEqual([]);
    expect(screen.getByText('Nothing scheduled yet')).toBeOnTheScreen();
  });

  test('a deletion by another caregiver is announced and keeps the input', async () => {
    const { api, patientId } = await openVisit();
    await fill('Title', 'Changed');

    api.deleteRecord({ patientId, entityType: 'appointment', id: VISIT.id });
    await advanceTime(POLL_MILLISECONDS);

    expect(screen.getByText(/Another caregiver deleted/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Changed')).toBeOnTheScreen();
  });
});
