import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestCalendar } from '../../../../dev/testing/carePlans';
import {
  buildAsNeededMedication,
  buildDoseLog,
  buildMedication,
} from '../../../../dev/testing/doseFixtures';
import {
  advanceTime,
  createTestFamily,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';

const antiemetic = buildAsNeededMedication('Ondansetron');

describe('close logs of two caregivers', () => {
  const TITLE = 'Doses of Ondansetron were logged close together';

  function createFamily() {
    const family = createTestFamily();
    family.addRecord('medication', antiemetic);
    for (const [name, time] of [
      ['dana', '09:00'],
      ['luis', '09:05'],
    ]) {
      const doseLog = buildDoseLog(antiemetic, `2027-01-10 ${time}`);
      family.addRecord('doseLog', doseLog, family[name]);
    }
    return family;
  }

  test.each(['dana', 'luis'])('are named on the Home of %s', async name => {
    const family = createFamily();

    await renderApp(family, { user: family[name] });

    expect(
      screen.getByText(
        /Dana gave Ondansetron 4 mg at 9:00 AM\.\sLuis gave Ondansetron 4 mg at 9:05 AM\./,
      ),
    ).toBeOnTheScreen();
  });

  test('stay dismissed after a restart', async () => {
    const family = createFamily();
    const { adapters, services } = await renderApp(family);
    await advanceTime(1000);
    await press(`We’ve checked: ${TITLE}`);
    screen.unmount();
    await services.lifecycle.dispose();

    await renderApp(family, { adapters });

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });

  test('are announced while another patient is open', async () => {
    const family = createFamily();
    const { api, dana } = family;
    const patientId = api.addPatient({ ownerId: dana.id, name: 'Mateo' });
    await renderApp({ ...family, patientId });

    await press('Switch to Sam');

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });
});

test('an as-needed row names a dose of the same drug under another medication record', async () => {
  const family = createTestFamily();
  const scheduledMedication = buildMedication('Zofran');
  family.addRecord('medication', antiemetic);
  family.addRecord('medication', scheduledMedication);
  const doseLog = buildDoseLog(scheduledMedication, '2027-01-10 08:00');
  family.addRecord('doseLog', doseLog, family.luis);

  await renderApp(family);

  expect(
    screen.getByText('Luis gave Zofran 3 mg at 8:00 AM.'),
  ).toBeOnTheScreen();
});

test('Given ignores a press just after an alert above it has moved it', async () => {
  const family = createTestFamily();
  family.addRecord('medication', buildMedication('Famotidine'));
  await renderApp(family);

  for (const y of [180, 12]) {
    fireEvent(screen.getByText('Today’s doses'), 'layout', {
      nativeEvent: { layout: { y } },
    });
  }

  await press(/^Given: /);

  expect(family.api.getRecords(family.patientId, 'doseLog')).toEqual([]);
});

describe('a revoked calendar permission', () => {
  async function revokePermission() {
    const deviceCalendar = createTestCalendar();
    const family = createTestFamily();
    family.addRecord('medication', buildMedication('Famotidine'));
    const { services } = await renderApp(family, {
      adapters: { deviceCalendar },
    });
    await act(async () => {
      const [{ id }] = await services.calendar.requestAccess();
      await services.calendar.enableSync(id);
    });
    await advanceTime();
    deviceCalendar.setPermissionAnswer('denied');
    await act(() => services.lifecycle.enterForeground());
    await advanceTime();
    return services;
  }

  test('has a row that opens its note in Settings', async () => {
    await revokePermission();

    await press(/^Your calendar is out of date/);

    expect(
      screen.getByText('Calendar access was turned off'),
    ).toBeOnTheScreen();
  });

  test('has no row once sync is off', async () => {
    const services = await revokePermission();

    await act(() => services.calendar.disableSync());
    await advanceTime();

    expect(screen.queryByText(/out of date/)).not.toBeOnTheScreen();
  });
});
