import fc from 'fast-check';
import uniq from 'lodash/uniq';
import { createCalendarSimulation } from '../../../../dev/testing/createCalendarSimulation';
import { parseLocalTime } from '../../../../dev/testing/doseFixtures';
import { addDays, addMinutes, listDates } from '../../../domain/time/dates';
import { selectSettings } from '../../../store/selectors';

const MINUTES_PER_DAY = 24 * 60;
const MAXIMUM_ROUND_COUNT = 8;
const TIMEOUT_MILLISECONDS = 180000;

const stepsArbitrary = fc.array(
  fc.record({
    commandIndex: fc.noBias(fc.nat(999)),
    argument: fc.noBias(fc.nat(99)),
    phoneIndex: fc.noBias(fc.nat(5)),
    syncsDevice: fc.boolean(),
    pulls: fc.boolean(),
  }),
  { minLength: 1, maxLength: 40, size: 'max' },
);

/** Lists the items that may have an event, from the server's records and without the app's code. */
function listItems({ listRecords, clock }) {
  const now = clock.getNow();
  const today = now.slice(0, 10);
  const isLogged = (medication, start) =>
    listRecords('doseLog').some(
      log => log.medicationId === medication.id && log.scheduledAt === start,
    );
  const doseStarts = listRecords('medication').flatMap(medication =>
    listDates(addDays(today, -2), addDays(today, 8))
      .flatMap(date =>
        medication.schedules[0].times.map(time =>
          parseLocalTime(`${date} ${time}`),
        ),
      )
      .filter(start => !isLogged(medication, start)),
  );
  const describeDoses = start =>
    doseStarts
      .filter(other => other === start)
      .map(() => 'Mercaptopurine 50 mg')
      .join(', ')
      .replace(/, ([^,]+)$/, ' and $1');
  const doseTimes = uniq(doseStarts)
    .filter(start => start > addMinutes(now, -MINUTES_PER_DAY))
    .filter(start => start < addMinutes(now, 7 * MINUTES_PER_DAY))
    .map(start => ({
      id: `dose-${start.slice(0, 16).replace(/\D/g, '')}`,
      start,
      end: addMinutes(start, 15),
      titles: ['medication time', describeDoses(start)],
    }));
  const appointments = listRecords('appointment').map(appointment => ({
    ...appointment,
    titles: [appointment.title],
  }));
  return [...doseTimes, ...appointments].filter(({ end }) => end > now);
}

const isEventOf = (event, item) =>
  event.notes.includes(`:${item.id}]`) &&
  event.start === item.start &&
  event.end === item.end;

/** Lists the events with a marker, except those that the user may have made their own. */
function listAppEvents({ getEvents }) {
  return getEvents().filter(
    ({ notes, title, isExtended }) =>
      notes.includes('[goldcrest:') && !title.includes('(text') && !isExtended,
  );
}

function expectOneEventPerItem(simulation) {
  const items = listItems(simulation);
  const targetIds = simulation.phones
    .map(phone => selectSettings(phone.getApp().store.getState()))
    .filter(({ calendarSync }) => calendarSync)
    .map(({ calendarId }) => calendarId);
  const events = listAppEvents(simulation).filter(
    ({ end }) => end > simulation.clock.getNow(),
  );
  // A phone cannot know that the calendar server discarded its last write.
  const confirmedEvents = events.filter(event => !event.hasDiscardedWrite);

  const hasEvent = (item, targetId) =>
    simulation
      .getEvents()
      .some(
        event =>
          isEventOf(event, item) &&
          (event.calendarId === targetId || event.userEditCount > 0),
      );
  const missingItems = items.filter(item =>
    targetIds.some(targetId => !hasEvent(item, targetId)),
  );
  const wrongEvents = confirmedEvents.filter(
    event =>
      !items.some(
        item =>
          isEventOf(event, item) &&
          item.titles.includes(event.title.replace('Sam: ', '')),
      ),
  );
  const duplicatedItems = items.filter(item =>
    targetIds.some(
      targetId =>
        events.filter(
          event => isEventOf(event, item) && event.calendarId === targetId,
        ).length > 1,
    ),
  );
  expect({ missingItems, wrongEvents, duplicatedItems }).toEqual({
    missingItems: [],
    wrongEvents: [],
    duplicatedItems: [],
  });
}

function expectNoLostText({ userTexts, getEvents }) {
  const calendarText = JSON.stringify(getEvents());
  expect([...userTexts].filter(text => !calendarText.includes(text))).toEqual(
    [],
  );
}

/** Runs rounds until two in a row write nothing, and throws if the phones keep writing. */
async function runUntilIdle({ runRound }) {
  for (let index = 0; index < MAXIMUM_ROUND_COUNT; index++) {
    if ((await runRound()) === 0 && (await runRound()) === 0) {
      return;
    }
  }
  throw new Error(
    `The phones still write after ${MAXIMUM_ROUND_COUNT} rounds.`,
  );
}

async function runScenario(phoneCount, steps) {
  const simulation = await createCalendarSimulation(phoneCount);
  const { phones } = simulation;
  const commands = Object.values(simulation.commands);
  for (const step of steps) {
    const phone = phones[step.phoneIndex % phoneCount];
    await commands[step.commandIndex % commands.length](step.argument, phone);
    await phone.finishRuns();
    if (step.syncsDevice) {
      phone.syncDevice();
    }
    if (step.pulls) {
      await phone.pullAndRun();
    }
  }
  await Promise.all(phones.map(phone => phone.removeFaults()));
  await runUntilIdle(simulation);
  expectOneEventPerItem(simulation);

  for (const phone of phones) {
    await simulation.commands.disableSync(0, phone);
    await runUntilIdle(simulation);
  }
  expect(
    listAppEvents(simulation).filter(event => !event.hasDiscardedWrite),
  ).toEqual([]);
  expectNoLostText(simulation);
}

test.each([1, 2, 3])(
  'with %i phones, random edits and faults end with one event per item and no lost text',
  phoneCount =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, steps => runScenario(phoneCount, steps)),
      { seed: 20270110, numRuns: 25 },
    ),
  TIMEOUT_MILLISECONDS,
);
