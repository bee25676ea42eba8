import fc from 'fast-check';
import omit from 'lodash/omit';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { createCalendarSimulation } from '../../../../dev/testing/createCalendarSimulation';
import { parseLocalTime } from '../../../../dev/testing/doseFixtures';
import { addDays, addMinutes, listDates } from '../../../domain/time/dates';
import { selectSettings } from '../../../store/selectors';

const MINUTES_PER_DAY = 24 * 60;

const stepsArbitrary = fc.array(
  fc.record({
    commandIndex: fc.noBias(fc.nat(999)),
    argument: fc.noBias(fc.nat(99)),
    isSettled: fc.boolean(),
  }),
  { minLength: 1, maxLength: 40, size: 'max' },
);

const describeEvent = ({ calendarId, start, title }) =>
  `${start} ${calendarId} ${title}`;

/** Lists the events that the calendar may hold, from the server's records and without the app's code. */
function listPlannedEvents({ listRecords, clock }, settings) {
  const { calendarId, showMedicationNames } = settings;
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
  const doseEvents = uniq(doseStarts)
    .filter(start => start > addMinutes(now, -MINUTES_PER_DAY))
    .filter(start => start < addMinutes(now, 7 * MINUTES_PER_DAY))
    .map(start => ({
      start,
      end: addMinutes(start, 15),
      title: showMedicationNames ? describeDoses(start) : 'medication time',
    }));
  return [...doseEvents, ...listRecords('appointment')].map(event => ({
    ...event,
    calendarId,
    title: `Sam: ${event.title}`,
  }));
}

function expectCalendarToEqualPlan(simulation) {
  const settings = selectSettings(simulation.getPhone().store.getState());
  const plannedEvents = settings.calendarSync
    ? listPlannedEvents(simulation, settings)
    : [];
  const [ownEvents, foreignEvents] = partition(simulation.getEvents(), 'notes');
  const isUpcoming = event => event.end > simulation.clock.getNow();
  const [upcomingEvents, pastEvents] = partition(ownEvents, isUpcoming);

  expect(upcomingEvents.map(describeEvent).sort()).toEqual(
    plannedEvents.filter(isUpcoming).map(describeEvent).sort(),
  );
  expect(upcomingEvents.filter(event => event.location)).toEqual([]);
  // A past event is there only if it was saved while upcoming.
  expect(plannedEvents.map(describeEvent)).toEqual(
    expect.arrayContaining(pastEvents.map(describeEvent)),
  );
  expect(uniq(ownEvents.map(event => event.notes))).toHaveLength(
    ownEvents.length,
  );
  expect(foreignEvents.map(event => omit(event, 'id'))).toEqual(
    sortBy(simulation.foreignEvents, 'start'),
  );
}

test('random edits, toggles and faults end with the calendar equal to the plan', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const simulation = await createCalendarSimulation();
      const commands = Object.values(simulation.commands);
      for (const { commandIndex, argument, isSettled } of steps) {
        await commands[commandIndex % commands.length](argument);
        if (isSettled) {
          await simulation.settle();
        }
      }
      await simulation.removeFaults();
      expectCalendarToEqualPlan(simulation);

      await simulation.commands.disableSync();
      await simulation.settle();
      expectCalendarToEqualPlan(simulation);
    }),
    { seed: 20270110, numRuns: 100 },
  );
});
