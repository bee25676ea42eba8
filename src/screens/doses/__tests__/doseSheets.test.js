import { screen } from '@testing-library/react-native';
import {
  buildAsNeededMedication,
  buildDoseLog,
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

const POLL_MILLISECONDS = 5000;
const DUPLICATE_TITLE = 'This dose was logged twice';
const steroid = {
  ...buildMedication('Dexamethasone'),
  trackedFrom: parseLocalTime('2027-01-10 00:00'),
};

function addLog(family, name, { date = '2027-01-10', time, ...fields }) {
  const givenAt = parseLocalTime(`${date} ${time}`);
  const overrides = { id: name, givenAt, ...fields };
  const doseLog = buildDoseLog(steroid, `${date} 08:00`, overrides);
  family.addRecord('doseLog', doseLog, family[name]);
}

function createFamily() {
  const family = createTestFamily();
  family.addRecord('medication', steroid);
  return family;
}

const listLogs = family => family.api.getRecords(family.patientId, 'doseLog');
const openDetail = () => press(/^Dexamethasone$/);

describe('dose detail', () => {
  async function openGivenDose() {
    const family = createFamily();
    addLog(family, 'luis', { time: '08:02' });
    await renderApp(family);
    await openDetail();
    return family;
  }

  test('lists a Skipped log beside the Given log that takes precedence', async () => {
    const family = createFamily();
    addLog(family, 'luis', { time: '08:02' });
    addLog(family, 'dana', { time: '08:00', status: 'skipped', givenAt: null });
    await renderApp(family);

    await openDetail();

    expect(screen.getByText(/^Given at 8:02 AM/)).toBeOnTheScreen();
    expect(screen.getByText(/^Skipped at/)).toBeOnTheScreen();
  });

  test("today's skipped dose is logged as given at the present time", async () => {
    const family = createFamily();
    addLog(family, 'luis', { time: '08:00', status: 'skipped', givenAt: null });
    await renderApp(family);
    await openDetail();

    await press('It was given after all');
    await press('Log as given');

    expect(screen.getByText('Given 9:41 AM by Dana')).toBeOnTheScreen();
  });

  test('a skipped dose that is given after an edit takes the new amount', async () => {
    const family = createFamily();
    addLog(family, 'luis', {
      time: '08:00',
      status: 'skipped',
      givenAt: null,
      doseAmount: 6,
    });
    await renderApp(family);
    await openDetail();

    await press('It was given after all');
    await press('Log as given');

    expect(listLogs(family)).toMatchObject([
      { status: 'skipped', doseAmount: 6 },
      { status: 'given', doseAmount: 3 },
    ]);
  });

  test('saves a corrected time', async () => {
    const family = await openGivenDose();

    await press(/^Edit the details/);
    await pickValue(/^Given at, time/, '07:45');
    await press('Save changes');

    expect(listLogs(family)).toMatchObject([
      { givenAt: parseLocalTime('2027-01-10 07:45') },
    ]);
  });

  test('refuses a time in the future beside its field', async () => {
    await openGivenDose();

    await press(/^Edit the details/);
    await pickValue(/^Given at, time/, '20:02');
    await press('Save changes');

    expect(screen.getByText(/This time is still to come/)).toBeOnTheScreen();
  });

  test('a vomited dose stays given, with its note', async () => {
    const family = await openGivenDose();

    await press(/^Edit the details/);
    await press('Vomited', 'radio');
    await fill('Note (optional)', 'After ten minutes');
    await press('Save changes');

    expect(listLogs(family)).toMatchObject([
      {
        status: 'given',
        administrationOutcome: 'vomited',
        note: 'After ten minutes',
      },
    ]);
  });

  test('an ordered repeat is shown as given twice without the alert', async () => {
    await openGivenDose();

    await press(/^It was given again/);
    await press('The care team ordered it', 'radio');
    await press('Log as given');

    expect(screen.getByText('Given twice')).toBeOnTheScreen();
    expect(screen.queryByText(/logged twice/)).not.toBeOnTheScreen();
  });

  test.each([
    ['Remove log', 0],
    ['Cancel', 1],
  ])(
    '"%s" in the removal confirmation leaves %d logs',
    async (answer, expectedCount) => {
      const family = await openGivenDose();
      await press('Options: Given 8:02 AM by Luis');
      await press(/Remove this log/);

      await press(answer);

      expect(listLogs(family)).toHaveLength(expectedCount);
    },
  );

  test('is replaced by the medication detail', async () => {
    await openGivenDose();

    await press('See the medication');

    expect(screen.getByText(/every day at 8:00 AM/i)).toBeOnTheScreen();
    expect(screen.queryByText('See the medication')).not.toBeOnTheScreen();
  });

  test('follows an as-needed dose whose time is corrected to another day', async () => {
    const family = createTestFamily();
    const antiemetic = buildAsNeededMedication('Ondansetron');
    family.addRecord('medication', antiemetic);
    family.addRecord('doseLog', buildDoseLog(antiemetic, '2027-01-10 09:00'));
    await renderApp(family);

    await press(/^Ondansetron$/);
    await press(/^Edit the details/);
    await pickValue(/^Given at, date/, '2027-01-07');
    await press('Save changes');
    await advanceTime(1000);
    await press('Save this time');

    expect(
      screen.getByText(/^Given on Thu, Jan 7 at 9:00 AM/),
    ).toBeOnTheScreen();
  });
});

describe('duplicate dose', () => {
  async function openDuplicate(date) {
    const family = createFamily();
    addLog(family, 'dana', { date, time: '08:02' });
    addLog(family, 'luis', { date, time: '08:10' });
    await renderApp(family);
    await advanceTime(1000);
    return family;
  }

  test('the sheet opens over another tab when the second log arrives', async () => {
    const family = createFamily();
    addLog(family, 'dana', { time: '08:02' });
    await renderApp(family);
    await press('More', 'tab');

    addLog(family, 'luis', { time: '08:10' });
    await advanceTime(POLL_MILLISECONDS);

    expect(screen.getByText(DUPLICATE_TITLE)).toBeOnTheScreen();
  });

  test('Home keeps the alert for a six-month-old duplicate after its sheet is closed', async () => {
    await openDuplicate('2026-07-10');

    await press('Close');

    expect(screen.queryByText(DUPLICATE_TITLE)).not.toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Check it now.*Jul 10, 2026/ }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['It was given once', { duplicateOfLogId: 'dana' }],
    ['It was given twice', { isDuplicateConfirmed: true }],
  ])('"%s" marks the later log and deletes none', async (answer, expected) => {
    const family = await openDuplicate();

    await press(answer);

    expect(listLogs(family)).toMatchObject([
      { id: 'dana' },
      { id: 'luis', ...expected },
    ]);
  });

  test('an answer can be cleared from the dose detail', async () => {
    await openDuplicate();
    await press('It was given once');
    await press('Done');

    await openDetail();
    await press('Options: Given 8:10 AM by Luis');
    await press(/Ask again/);

    expect(screen.getByText('A dose was logged twice')).toBeOnTheScreen();
  });

  test("Home alerts to a duplicate of the user's other patient", async () => {
    const family = createFamily();
    const { api, dana } = family;
    const patientId = api.addPatient({ ownerId: dana.id, name: 'Mateo' });
    for (const id of ['first', 'second']) {
      const fields = buildDoseLog(steroid, '2027-01-10 08:00', { id });
      api.addRecord({ patientId, entityType: 'doseLog', fields });
    }
    await renderApp(family);

    await press('Switch to Mateo');

    expect(screen.getByText(DUPLICATE_TITLE)).toBeOnTheScreen();
  });
});
