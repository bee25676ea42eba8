import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildAsNeededMedication,
  buildDoseLog,
  buildMedication,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import {
  advanceTime,
  createTestFamily,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { HomeFrame } from '../../../components/home/HomeFrame';
import { HomeScreen } from '../HomeScreen';

async function openHome(localTime, recordsByType) {
  const family = createTestFamily({ now: parseLocalTime(localTime) });
  Object.entries(recordsByType).forEach(([entityType, records]) =>
    records.forEach(fields => family.addRecord(entityType, fields)),
  );
  const phone = await renderApp(family);
  const listLogs = () => family.api.getRecords(family.patientId, 'doseLog');
  return { ...family, ...phone, listLogs };
}

const listGivenButtons = name =>
  screen.queryAllByRole('button', { name: new RegExp(`^Given: .*${name}$`) });

describe('three medications twice a day, at 7:52 PM', () => {
  let home;

  beforeEach(async () => {
    home = await openHome('2027-01-10 19:52', {
      medication: ['Dexamethasone', 'Famotidine', 'Senna'].map(name =>
        buildMedication(name, {
          times: ['08:00', '20:00'],
          startDate: '2027-01-10',
        }),
      ),
    });
  });

  test('only the evening doses have buttons', () => {
    expect(listGivenButtons('8:00 PM')).toHaveLength(3);
    expect(listGivenButtons('8:00 AM')).toHaveLength(0);
  });

  test('a press on the folded morning group shows its buttons', async () => {
    await press('8:00 AM · 3 late');

    expect(listGivenButtons('8:00 AM')).toHaveLength(3);
  });

  describe('after a press on the morning’s reminder', () => {
    beforeEach(async () => {
      act(() => {
        screen.UNSAFE_getByType(HomeScreen).props.navigation.setParams({
          doseTime: parseLocalTime('2027-01-10 08:00'),
        });
      });
      await advanceTime();
    });

    test('the morning group is open', () => {
      expect(listGivenButtons('8:00 AM')).toHaveLength(3);
    });

    test('the morning group folds again after 10 minutes', async () => {
      await advanceTime(10 * 60 * 1000);

      expect(listGivenButtons('8:00 AM')).toHaveLength(0);
    });
  });

  test('Log all 3 logs the evening doses only', async () => {
    await press(/^Log all 3/);

    expect(home.listLogs().map(log => log.scheduledTime)).toEqual([
      '20:00',
      '20:00',
      '20:00',
    ]);
  });

  test('one Undo reverts Log all 3', async () => {
    await press(/^Log all 3/);

    await press('Undo');

    expect(home.listLogs()).toEqual([]);
  });

  test('the time to the group follows the clock', async () => {
    await act(async () => home.clock.advanceMinutes(3));

    expect(screen.getByText('Due in 5 min')).toBeOnTheScreen();
  });

  test('Log stays after the header has scrolled away', () => {
    const [scrollView] = screen
      .UNSAFE_getByType(HomeFrame)
      .findAll(({ props }) => props.onScroll);

    fireEvent.scroll(scrollView, {
      nativeEvent: { contentOffset: { y: 400 } },
    });

    expect(screen.getByRole('button', { name: 'Log' })).toBeOnTheScreen();
    expect(screen.queryByText('Up to date')).not.toBeOnTheScreen();
  });
});

describe('an unlogged dose of two days ago', () => {
  const medication = buildMedication('Senna', {
    startDate: '2027-01-08',
    endDate: '2027-01-08',
  });

  test('is settled as skipped with one press in its list', async () => {
    const home = await openHome('2027-01-10 12:00', {
      medication: [medication],
    });
    await press('1 earlier dose not logged');

    await press(/^Skipped: Senna/);

    expect(home.listLogs()).toMatchObject([
      { status: 'skipped', scheduledDate: '2027-01-08' },
    ]);
    expect(screen.getByText('Nothing left to log')).toBeOnTheScreen();
  });

  test('leaves Home after 7 days', async () => {
    await openHome('2027-01-16 00:00', { medication: [medication] });

    expect(screen.queryByText(/earlier dose/)).not.toBeOnTheScreen();
  });
});

test('a weekly medication held for seven weeks has a row with the date and reason', async () => {
  const methotrexate = buildMedication('Methotrexate', {
    startDate: '2026-10-01',
    recurrence: { type: 'weekly', weekdays: [2] },
  });

  await openHome('2027-01-10 12:00', {
    medication: [methotrexate],
    medicationHold: [
      {
        medicationId: methotrexate.id,
        startsAt: parseLocalTime('2026-11-22 12:00'),
        note: 'Low counts',
      },
    ],
  });

  expect(
    screen.getByRole('button', { name: 'Methotrexate is on hold' }),
  ).toHaveTextContent(/Since Nov 22, 2026 · Low counts/);
});

test('an appointment inside a longer one is shown with its note', async () => {
  const buildAppointment = (title, start, end, notes) => ({
    title,
    type: 'chemo',
    start: parseLocalTime(start),
    end: parseLocalTime(end),
    notes,
  });

  await openHome('2027-01-10 12:00', {
    appointment: [
      buildAppointment('Admission', '2027-01-09 09:00', '2027-01-13 09:00'),
      buildAppointment(
        'Lumbar puncture',
        '2027-01-11 09:30',
        '2027-01-11 11:00',
        'No food after midnight.',
      ),
    ],
  });

  expect(screen.getByText('Admission')).toBeOnTheScreen();
  expect(screen.getByText('No food after midnight.')).toBeOnTheScreen();
});

describe('an as-needed medication with an 8-hour interval', () => {
  const ondansetron = {
    ...buildAsNeededMedication('Ondansetron'),
    minimumIntervalMinutes: 480,
    maximumDailyDoseCount: 3,
  };
  const records = {
    medication: [ondansetron],
    doseLog: [buildDoseLog(ondansetron, '2027-01-10 08:00')],
  };

  test('quotes its label', async () => {
    await openHome('2027-01-10 10:00', records);

    expect(
      screen.getByText('The label says 8 h apart, at most 3 in 24 h'),
    ).toBeOnTheScreen();
  });

  test('shows a quarter of the bar after 2 hours', async () => {
    await openHome('2027-01-10 10:00', records);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 25,
    });
  });

  test('shows no bar once the interval has passed', async () => {
    await openHome('2027-01-10 16:00', records);

    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });
});
