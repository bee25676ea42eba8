import { describe, expect, test } from 'vitest';
import { ENTRIES_REQUEST } from '../../dev/testing/requestPatterns';
import { addMinutes } from '../../src/domain/time/dates';
import { createFamily, setUpServer } from './support/createFamily';

const ALERT = expect.stringMatching(/^Fever alert/);
const WITHDRAWAL = expect.stringMatching(/^Fever entry withdrawn/);
const WEEK_MINUTES = 7 * 24 * 60;

const server = setUpServer();

const deliverEmails = () => server.dependencies.emailOutbox.deliverDueEmails();

async function createFeverScenario() {
  const family = await createFamily(server);
  const [dana, luis] = family.phones;
  const at = server.clock.getNow();
  let feverId;
  return {
    dana,
    at,
    async createFever() {
      const fields = { kind: 'fever', severity: null, temperatureC: 39.4, at };
      feverId = await family.createRecord(dana, 'sideEffect', fields);
    },
    editFever: fields => family.editRecord(dana, 'sideEffect', feverId, fields),
    deleteFever: () => family.deleteRecord(dana, 'sideEffect', feverId),

    /** Sends Dana's queue and returns the subjects of the fever e-mails to Luis. */
    async sendQueueAndListSubjects() {
      // The mail server is always faster than Dana's next mutation.
      dana.intercept(ENTRIES_REQUEST, async ({ forward }) => {
        await deliverEmails();
        return forward();
      });
      await dana.setOnline(true);
      await dana.syncNow();
      await deliverEmails();
      expect(dana.getQueue()).toEqual([]);
      return server.mailCatcher
        .getMessages()
        .filter(({ to }) => to.includes(luis.user.email))
        .map(({ subject }) => subject)
        .filter(subject => subject.startsWith('Fever'));
    },
  };
}

describe('a fever that is entered offline', () => {
  async function createOfflineFever() {
    const scenario = await createFeverScenario();
    await scenario.dana.setOnline(false);
    await scenario.createFever();
    return scenario;
  }

  test.each([
    ['Undo', ({ deleteFever }) => deleteFever()],
    [
      'a correction below the threshold',
      ({ editFever }) => editFever({ temperatureC: 36.4 }),
    ],
    [
      'a correction to last week',
      ({ editFever, at }) => editFever({ at: addMinutes(at, -WEEK_MINUTES) }),
    ],
  ])('sends no message after %s', async (_title, changeFever) => {
    const scenario = await createOfflineFever();

    await changeFever(scenario);

    expect(await scenario.sendQueueAndListSubjects()).toEqual([]);
  });

  test.each([
    ['an edit of its note', { note: 'Shivering' }],
    ['a correction to a lower fever', { temperatureC: 38.4 }],
  ])('alerts once after %s', async (_title, fields) => {
    const scenario = await createOfflineFever();

    await scenario.editFever(fields);

    expect(await scenario.sendQueueAndListSubjects()).toEqual([ALERT]);
  });
});

test('Undo withdraws an alert whose response was lost', async () => {
  const scenario = await createFeverScenario();
  const endLoss = scenario.dana.dropResponses(ENTRIES_REQUEST);
  await scenario.createFever();
  await scenario.dana.syncNow();
  await scenario.dana.setOnline(false);
  endLoss();

  await scenario.deleteFever();

  expect(await scenario.sendQueueAndListSubjects()).toEqual([
    ALERT,
    WITHDRAWAL,
  ]);
});
