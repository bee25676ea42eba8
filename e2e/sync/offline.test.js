import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import {
  ENTRIES_REQUEST,
  POLL_REQUEST,
} from '../../dev/testing/requestPatterns';
import { addMinutes, countMinutesBetween } from '../../src/domain/time/dates';
import { selectPatients } from '../../src/store/selectors';
import {
  createFamily,
  setUpServer,
  signIn,
  syncAll,
} from './support/createFamily';

const MINUTES_PER_DAY = 24 * 60;
const server = setUpServer();

afterEach(() => server.clock.setNow(null));

test('a record created offline syncs once after the reconnect', async () => {
  const { phones, patientId, createRecord } = await createFamily(server);
  const [dana, luis] = phones;
  await dana.setOnline(false);
  await createRecord(dana, 'moodEntry', { score: 4 });
  await dana.setOnline(true);
  await luis.syncNow();
  expect(dana.getQueue()).toEqual([]);
  expect(luis.getRecords(patientId, 'moodEntry')).toMatchObject([
    { score: 4, by: dana.user.id },
  ]);
});

test("a write reaches a foreground phone with that phone's next poll", async () => {
  const { phones, patientId, createRecord } = await createFamily(server);
  const [dana, luis] = phones;
  await luis.services.lifecycle.enterForeground();
  await createRecord(dana, 'doseLog');
  await expect.poll(() => dana.getQueue()).toEqual([]);
  let pollCount = 0;
  luis.intercept(POLL_REQUEST, ({ forward }) => {
    pollCount += 1;
    return forward();
  });
  await expect
    .poll(() => luis.getRecords(patientId, 'doseLog'))
    .toHaveLength(1);
  expect(pollCount).toBeLessThanOrEqual(1);
});

test('three saves of one form during a slow request create one record', async () => {
  const { phones, createRecord, readServerRecords } =
    await createFamily(server);
  const [dana] = phones;
  const id = randomUUID();
  const save = () => createRecord(dana, 'moodEntry', {}, id);
  const heldResponse = dana.holdNextResponse(ENTRIES_REQUEST);
  await Promise.all([save(), save()]);
  const releaseResponse = await heldResponse;
  await save();
  releaseResponse();
  await dana.syncNow();
  expect(await readServerRecords('moodEntry')).toMatchObject([{ id }]);
});

test('the retry after a lost response adds nothing', async () => {
  const { phones, createRecord, readServerRecords } =
    await createFamily(server);
  const [dana] = phones;
  const endLoss = dana.dropResponses(ENTRIES_REQUEST);
  await createRecord(dana, 'doseLog');
  await dana.syncNow();
  const committed = await readServerRecords('doseLog');
  endLoss();
  await dana.syncNow();
  expect(dana.getQueue()).toEqual([]);
  expect(committed).toHaveLength(1);
  expect(await readServerRecords('doseLog')).toEqual(committed);
});

test('an offline dose log survives a restart and an expired token, with its original time', async () => {
  const { phones, createRecord, readServerRecords } =
    await createFamily(server);
  const [dana] = phones;
  const { clock } = dana.adapters;
  await dana.setOnline(false);
  const loggedAt = clock.getNow();
  await createRecord(dana, 'doseLog', { givenAt: loggedAt });
  await dana.restart();
  clock.advanceMinutes(91 * MINUTES_PER_DAY);
  server.clock.setNow(clock.getNow());
  await dana.setOnline(true);
  await signIn(server, dana, dana.user.email);
  const doseLogs = await readServerRecords('doseLog');
  expect(doseLogs).toMatchObject([{ givenAt: loggedAt }]);
  expect(
    Math.abs(countMinutesBetween(loggedAt, doseLogs[0].loggedAt)),
  ).toBeLessThan(1);
});

test("a phone whose clock is a year ahead logs at the server's time", async () => {
  const { phones, createRecord, readServerRecords } =
    await createFamily(server);
  const [dana] = phones;
  dana.adapters.clock.setNow(
    addMinutes(server.clock.getNow(), 365 * MINUTES_PER_DAY),
  );
  await createRecord(dana, 'doseLog');
  await dana.syncNow();
  const [{ loggedAt }] = await readServerRecords('doseLog');
  expect(
    Math.abs(countMinutesBetween(loggedAt, server.clock.getNow())),
  ).toBeLessThan(1);
});

test('a refused mutation does not block the dose logged after it', async () => {
  const { phones, patientId, createRecord } = await createFamily(server);
  const [dana, luis] = phones;
  await dana.setOnline(false);
  await createRecord(dana, 'moodEntry', { score: 9 });
  await createRecord(dana, 'doseLog');
  await dana.setOnline(true);
  await syncAll(phones);
  expect(dana.getNotices()).toMatchObject([
    { type: 'refusal', fields: { score: 9 } },
  ]);
  expect(luis.getRecords(patientId, 'doseLog')).toHaveLength(1);
});

test("a proxy's HTML page with status 403 keeps the queue and the cache", async () => {
  const { phones, patientId, createRecord, createSharedRecord } =
    await createFamily(server);
  const [dana] = phones;
  await createSharedRecord('medication');
  dana.replaceResponses(/./, {
    status: 403,
    data: '<html><h1>403 Forbidden</h1></html>',
  });
  await createRecord(dana, 'doseLog');
  await dana.syncNow();
  await dana.restart();
  expect(dana.getQueue()).toHaveLength(1);
  expect(dana.select(selectPatients)).toHaveLength(1);
  expect(dana.getRecords(patientId, 'medication')).toHaveLength(1);
});
