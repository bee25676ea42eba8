import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { expect, test } from 'vitest';
import { TIME_ZONE } from '../../dev/testing/doseFixtures';
import { countMinutesBetween } from '../../src/domain/time/dates';
import { toLocalDate } from '../../src/domain/time/timeZones';
import { selectUnansweredDuplicates } from '../../src/store/selectors/doseSelectors';
import { selectDoseAlerts } from '../../src/store/selectors/doseWarningSelectors';
import {
  AS_NEEDED_LIMITS,
  createDoseSimulation,
} from './support/createDoseSimulation';
import { createFamily, setUpServer, syncAll } from './support/createFamily';

// For a long run: SYNC_RUN_COUNT=500 SYNC_SEED=7 npm run test:sync -- doseSafety
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 12);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const RUN_TIMEOUT_MILLISECONDS = 60000;

const COMMAND_WEIGHTS = {
  advanceClock: 4,
  disconnect: 4,
  sync: 3,
  editSchedule: 3,
  hold: 1,
  resume: 1,
  logScheduled: 6,
  logAsNeeded: 4,
  correctTime: 1,
};

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  phoneIndex: fc.nat(2),
  index: fc.nat(20),
  isEnabled: fc.boolean(),
  minuteCount: fc.constantFrom(20, 200, 400, 800),
  minutesAgo: fc.constantFrom(0, 0, 90),
  times: fc.constantFrom(['08:00'], ['21:00'], ['08:00', '20:00']),
});

const server = setUpServer();

// The `list…Violations` functions restate the rules without the app's code. Each violation is
// `{type, logIds}`, the logs that one confirmation or one alert must name together.

const getDoseSlot = log => `${log.scheduledDate} ${log.scheduledTime}`;

function listHoldViolations(doseLogs, holds) {
  const isInsideHold = ({ medicationId, givenAt }) =>
    holds.some(
      hold =>
        hold.medicationId === medicationId &&
        hold.startsAt <= givenAt &&
        (!hold.endsAt || givenAt < hold.endsAt),
    );
  return doseLogs
    .filter(isInsideHold)
    .map(({ id }) => ({ type: 'held', logIds: [id] }));
}

function listLabelViolations(doseLogs) {
  return doseLogs.flatMap((doseLog, index) => {
    const listLogsWithin = minuteCount =>
      doseLogs
        .slice(0, index)
        .filter(
          ({ givenAt }) =>
            countMinutesBetween(givenAt, doseLog.givenAt) < minuteCount,
        );
    const violations = listLogsWithin(
      AS_NEEDED_LIMITS.minimumIntervalMinutes,
    ).map(({ id }) => ({ type: 'interval', logIds: [id, doseLog.id] }));
    return listLogsWithin(1440).length >= AS_NEEDED_LIMITS.maximumDailyDoseCount
      ? [...violations, { type: 'dailyMaximum', logIds: [doseLog.id] }]
      : violations;
  });
}

function listPlanViolations(doseLogs, medication) {
  const countTimes = (schedules, date) =>
    schedules
      .filter(({ startDate }) => startDate <= date)
      .filter(({ endDate }) => !endDate || date <= endDate)
      .flatMap(({ times }) => times).length;
  const isBeyondPlan = ({ scheduledDate, givenAt }, index) => {
    const laterEdits = (medication.replacedSchedules ?? []).filter(
      ({ replacedAt }) =>
        replacedAt > givenAt &&
        toLocalDate(replacedAt, TIME_ZONE) === scheduledDate,
    );
    const counts = [medication, ...laterEdits].map(({ schedules }) =>
      countTimes(schedules, scheduledDate),
    );
    return index >= max(counts);
  };
  return Object.values(groupBy(uniqBy(doseLogs, getDoseSlot), 'scheduledDate'))
    .flatMap(dayLogs => dayLogs.filter(isBeyondPlan))
    .map(({ id }) => ({ type: 'plannedCount', logIds: [id] }));
}

async function listViolations({ readServerRecords }, simulation) {
  const doseLogs = sortBy(await readServerRecords('doseLog'), 'givenAt', 'id');
  const logsByMedication = groupBy(doseLogs, 'medicationId');
  const scheduledLogs = logsByMedication[simulation.scheduledId] ?? [];
  const medications = await readServerRecords('medication');
  const duplicates = Object.values(groupBy(scheduledLogs, getDoseSlot))
    .filter(logs => logs.length > 1)
    .map(logs => ({ type: 'duplicate', logIds: [logs.at(-1).id] }));
  return [
    ...duplicates,
    ...listHoldViolations(doseLogs, await readServerRecords('medicationHold')),
    ...listLabelViolations(logsByMedication[simulation.asNeededId] ?? []),
    ...listPlanViolations(
      scheduledLogs,
      medications.find(({ id }) => id === simulation.scheduledId),
    ),
  ];
}

function listFlags(phone, patientId) {
  const alerts = phone.select(
    selectDoseAlerts,
    patientId,
    server.clock.getNow(),
  );
  return [
    ...phone
      .select(selectUnansweredDuplicates, patientId)
      .map(({ id }) => ({ type: 'duplicate', logIds: [id] })),
    ...alerts
      .flatMap(({ warnings }) => warnings)
      .map(({ type, doseLogs }) => ({
        type,
        logIds: doseLogs.map(({ id }) => id),
      })),
  ];
}

function isCovered({ type, logIds }, statements) {
  return statements.some(
    statement =>
      statement.type === type &&
      logIds.every(id => statement.logIds.includes(id)),
  );
}

/** Lists the edited amounts that no caregiver has seen and then replaced. */
function listUnreplacedAmounts(edits) {
  const replacedAmounts = edits.flatMap(edit => edit.replacedAmounts);
  return edits
    .map(edit => edit.amount)
    .filter(amount => !replacedAmounts.includes(amount));
}

async function runSimulation(commands) {
  const family = await createFamily(server, ['Dana', 'Luis', 'Rosa']);
  const { phones, patientId } = family;
  const simulation = await createDoseSimulation(server, family);
  for (const command of commands) {
    await simulation.runCommand(command);
  }
  for (const phone of phones) {
    await phone.setOnline(true);
  }
  await syncAll(phones);

  const violations = await listViolations(family, simulation);
  const amounts = listUnreplacedAmounts(simulation.edits);
  for (const phone of phones) {
    const statements = [
      ...simulation.confirmations,
      ...listFlags(phone, patientId),
    ];
    expect(violations.filter(item => !isCovered(item, statements))).toEqual([]);

    const texts = simulation.listStatedAmounts(phone);
    expect(texts.flatMap(text => text.split(' or '))).toEqual(
      expect.arrayContaining(amounts),
    );
    const singleAmounts = texts.filter(text => !text.includes(' or '));
    expect(amounts.length > 1 ? singleAmounts : []).toEqual([]);
  }
  phones.forEach(phone => phone.terminate());
}

test(
  'after offline edits, holds and logs, every phone states all unresolved amounts and flags each unconfirmed excess',
  { timeout: RUN_COUNT * RUN_TIMEOUT_MILLISECONDS },
  async () => {
    const commandsArbitrary = fc.array(commandArbitrary, {
      minLength: 1,
      maxLength: 60,
      size: 'max',
    });
    await fc.assert(fc.asyncProperty(commandsArbitrary, runSimulation), {
      seed: SEED,

      numRuns: RUN_COUNT,
      timeout: RUN_TIMEOUT_MILLISECONDS,
    });
  },
);
