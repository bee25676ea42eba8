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

const steroid = buildMedication('Dexamethasone', { times: ['08:00', '20:00'] });
const antiemetic = buildAsNeededMedication('Ondansetron');
const MORNING_GIVEN = 'Given: Dexamethasone 3 mg, 8:00 AM';

function createFamily(localTime, medications, options) {
  const now = parseLocalTime(localTime);
  const family = createTestFamily({ now, ...options });
  medications.forEach(medication => family.addRecord('medication', medication));
  return family;
}

const listLogs = family => family.api.getRecords(family.patientId, 'doseLog');
const listGivenLabels = () =>
  screen
    .queryAllByRole('button', { name: /^Given: / })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

describe('logging', () => {
  test('one press on Given stores a log with the dose, the time and the user', async () => {
    const family = createFamily('2027-01-10 08:04', [steroid]);
    await renderApp(family);

    await press(MORNING_GIVEN);

    expect(listLogs(family)).toMatchObject([
      {
        status: 'given',
        scheduledDate: '2027-01-10',
        scheduledTime: '08:00',
        givenAt: parseLocalTime('2027-01-10 08:04'),
        loggedBy: family.dana.id,
      },
    ]);
    expect(screen.getByText('Given 8:04 AM by Dana')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 given')).toBeOnTheScreen();
  });

  test('Skipped names the caregiver and does not count as given', async () => {
    await renderApp(createFamily('2027-01-10 08:04', [steroid]));

    await press('Skipped: Dexamethasone 3 mg, 8:00 AM');

    expect(screen.getByText('Skipped by Dana')).toBeOnTheScreen();
    expect(screen.getByText('0 of 2 given')).toBeOnTheScreen();
  });

  test('Undo deletes the log and restores the buttons', async () => {
    const family = createFamily('2027-01-10 08:04', [steroid]);
    await renderApp(family);
    await press(MORNING_GIVEN);

    await press('Undo');

    expect(listLogs(family)).toEqual([]);
    expect(screen.getByRole('button', { name: MORNING_GIVEN })).toBeEnabled();
  });

  test('a double tap does not log the dose that moves into its position', async () => {
    const family = createFamily('2027-01-10 08:04', [
      steroid,
      buildMedication('Famotidine'),
    ]);
    await renderApp(family);

    for (let tapCount = 0; tapCount < 2; tapCount += 1) {
      fireEvent.press(screen.getAllByRole('button', { name: /^Given: / })[0]);
      await advanceTime(250);
    }

    expect(listLogs(family)).toMatchObject([{ medicationId: steroid.id }]);
  });

  test('a storage failure is shown and the dose stays unlogged', async () => {
    const { adapters } = await renderApp(
      createFamily('2027-01-10 08:04', [steroid]),
    );
    adapters.keyValueStorage.setFull(true);

    await press(MORNING_GIVEN);

    expect(screen.getAllByText(/storage|space/i)).not.toHaveLength(0);
    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
    expect(
      screen.getByLabelText(MORNING_GIVEN, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('day boundary', () => {
  const nightDrug = buildMedication('Mercaptopurine', { times: ['23:00'] });

  test("Given at 00:20 logs Monday's 23:00 dose and leaves Tuesday's due", async () => {
    const family = createFamily('2027-01-12 00:20', [nightDrug]);
    await renderApp(family);

    await press('Given: Mercaptopurine 3 mg, Yesterday, 11:00 PM');

    expect(listLogs(family)).toMatchObject([{ scheduledDate: '2027-01-11' }]);
    expect(listGivenLabels()).toEqual(['Given: Mercaptopurine 3 mg, 11:00 PM']);
    expect(screen.getByText('Due')).toBeOnTheScreen();
  });

  test("yesterday's dose is on Home for 12 hours", async () => {
    await renderApp(createFamily('2027-01-12 11:00', [nightDrug]));

    expect(screen.getByText(/Yesterday, 11:00 PM/)).toBeOnTheScreen();
  });

  test("yesterday's dose leaves Home after 12 hours", async () => {
    const family = createFamily('2027-01-12 11:00', [nightDrug]);
    await renderApp(family);

    await act(async () => family.clock.advanceMinutes(1));

    expect(screen.queryByText(/Yesterday, 11:00 PM/)).not.toBeOnTheScreen();
  });

  test.each(['America/Los_Angeles', 'Europe/London'])(
    'a phone in %s shows the 20:00 New York dose once and names the zone',
    async phoneTimeZone => {
      const drug = buildMedication('Mercaptopurine', { times: ['20:00'] });
      await renderApp(
        createFamily('2027-01-10 19:30', [drug], { phoneTimeZone }),
      );

      expect(listGivenLabels()).toEqual([
        'Given: Mercaptopurine 3 mg, 8:00 PM',
      ]);
      expect(screen.getByText(/Times are in New York time/)).toBeOnTheScreen();
    },
  );
});

describe('confirmation', () => {
  async function pressEarlyGiven() {
    const family = createFamily('2027-01-10 17:00', [steroid]);
    await renderApp(family);
    await press('Given: Dexamethasone 3 mg, 8:00 PM');
    await advanceTime();
    return family;
  }

  test('an early dose requires confirmation', async () => {
    await pressEarlyGiven();

    expect(screen.getByText('This dose is 3 h early')).toBeOnTheScreen();
  });

  test('declining the confirmation of an early dose stores nothing', async () => {
    const family = await pressEarlyGiven();

    await press('Don’t log it');

    expect(listLogs(family)).toEqual([]);
  });

  test('accepting the confirmation of an early dose stores its log', async () => {
    const family = await pressEarlyGiven();

    await press('Log as given');

    expect(listLogs(family)).toMatchObject([{ scheduledTime: '20:00' }]);
  });

  test("a weekly dose moved from Tuesday to Thursday requires confirmation that names Tuesday's log", async () => {
    const weekly = weekday => ({ type: 'weekly', weekdays: [weekday] });
    const methotrexate = buildMedication(
      'Methotrexate',
      { recurrence: weekly(2), endDate: '2027-01-12' },
      { recurrence: weekly(4), startDate: '2027-01-13' },
    );
    const family = createFamily('2027-01-14 08:00', [methotrexate]);
    const doseLog = buildDoseLog(methotrexate, '2027-01-12 08:00');
    family.addRecord('doseLog', doseLog, family.luis);
    await renderApp(family);

    await press('Given: Methotrexate 3 mg, 8:00 AM');

    expect(
      screen.getByText(/Luis gave Methotrexate 3 mg on Tue, Jan 12 at 8:00 AM/),
    ).toBeOnTheScreen();
    expect(listLogs(family)).toHaveLength(1);
  });
});

describe('holds', () => {
  function addHold(family, medicationId) {
    const startsAt = parseLocalTime('2027-01-09 12:00');
    family.addRecord('medicationHold', { medicationId, startsAt }, family.luis);
  }

  test('a held dose is listed without buttons', async () => {
    const family = createFamily('2027-01-10 12:00', [steroid]);
    addHold(family, steroid.id);
    await renderApp(family);

    expect(screen.getAllByText('On hold')).toHaveLength(2);
    expect(listGivenLabels()).toEqual([]);
  });

  test('an as-needed dose requires confirmation during a hold', async () => {
    const family = createFamily('2027-01-10 12:00', [antiemetic]);
    addHold(family, antiemetic.id);
    await renderApp(family);

    await press('Log a dose: Ondansetron 4 mg');

    expect(screen.getByText('Ondansetron is on hold')).toBeOnTheScreen();
    expect(listLogs(family)).toEqual([]);
  });
});

describe('as needed', () => {
  test('a 23:30 dose reads "1 h 30 min ago" at 01:00, with the caregiver', async () => {
    const family = createFamily('2027-01-11 01:00', [antiemetic]);
    const doseLog = buildDoseLog(antiemetic, '2027-01-10 23:30');
    family.addRecord('doseLog', doseLog, family.luis);
    await renderApp(family);

    expect(
      screen.getByText('Given Yesterday, 11:30 PM by Luis'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^1 h 30 min ago/)).toBeOnTheScreen();
  });

  test('the count covers the last 24 hours only', async () => {
    const family = createFamily('2027-02-01 09:00', [antiemetic]);
    ['2027-01-31 08:59', '2027-01-31 09:01', '2027-02-01 06:00'].forEach(time =>
      family.addRecord('doseLog', buildDoseLog(antiemetic, time)),
    );
    await renderApp(family);

    expect(screen.getByText(/2 in the last 24 h$/)).toBeOnTheScreen();
  });

  test('a double tap creates one log and no confirmation dialog', async () => {
    const family = createFamily('2027-01-10 09:00', [antiemetic]);
    await renderApp(family);

    for (let tapCount = 0; tapCount < 2; tapCount += 1) {
      fireEvent.press(screen.getByRole('button', { name: /^Log a dose/ }));
      await advanceTime(250);
    }

    expect(listLogs(family)).toHaveLength(1);
    expect(screen.queryByText(/was given recently/)).not.toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function stayOffline(minuteCount) {
    const family = createFamily('2027-01-10 08:00', [
      buildMedication('Famotidine'),
    ]);
    await renderApp(family);
    family.api.setOnline(false);
    await act(async () => family.clock.advanceMinutes(minuteCount));
  }

  test('a dose has no warning while the last sync is 1 minute old', async () => {
    await stayOffline(1);

    expect(screen.queryByText(/Someone else/)).not.toBeOnTheScreen();
  });

  test('a dose has a warning once the last sync is 2 minutes old', async () => {
    await stayOffline(2);

    expect(
      screen.getByText(
        'Last updated at 8:00 AM. Someone else may have given this dose.',
      ),
    ).toBeOnTheScreen();
  });

  test('an unsent log has the pending badge', async () => {
    const family = createFamily('2027-01-10 08:04', [steroid]);
    await renderApp(family);
    family.api.setOnline(false);

    await press(MORNING_GIVEN);

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });
});

test('the next appointment is the earliest that has not ended', async () => {
  const family = createFamily('2027-01-10 12:00', []);
  for (const date of ['2027-01-09', '2027-01-14', '2027-01-11']) {
    family.addRecord('appointment', {
      title: `Visit ${date}`,
      type: 'clinic',
      start: parseLocalTime(`${date} 09:30`),
      end: parseLocalTime(`${date} 10:30`),
    });
  }
  await renderApp(family);

  expect(screen.getByText(/^Visit/)).toHaveTextContent('Visit 2027-01-11');
});
