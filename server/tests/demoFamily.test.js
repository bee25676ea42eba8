import { expect, test } from 'vitest';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function seedAt(now) {
  server.clock.setNow(now);
  const { patientIds } = await server.seedDemoFamily();
  const dana = await server.addDevice(
    await server.database.models.user.findOne({
      where: { email: 'dana@example.com' },
    }),
  );
  return { dana, ...patientIds };
}

test('seeding again replaces the two patients', async () => {
  await seedAt(null);

  const { dana, sam, mateo } = await seedAt(null);

  const { patients } = await dana.poll();
  expect(
    Object.fromEntries(patients.map(({ id, role }) => [id, role])),
  ).toEqual({ [sam]: 'owner', [mateo]: 'caregiver' });
});

test.each([
  ['2027-01-10', '2027-01-10T14:41:00.000Z'],
  ['2027-03-16', '2027-03-16T13:41:00.000Z'],
])(
  'at 09:41 local time on %s only the 07:30 dose of that day is logged',
  async (date, now) => {
    const { dana, sam } = await seedAt(now);

    const logs = await dana.listRecords(sam, 'doseLog');

    expect(logs.filter(log => log.scheduledDate === date)).toMatchObject([
      { medicationName: 'Famotidine', scheduledTime: '07:30' },
    ]);
  },
);

test('a write continues after the seeded revisions', async () => {
  const { dana, sam } = await seedAt(null);
  const { changes } = await dana.pull(sam);

  expect((await dana.createRecord(sam, 'moodEntry')).revision).toBe(
    changes.length + 1,
  );
});
