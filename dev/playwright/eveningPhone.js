const EVENING = '2027-01-11T00:52:00.000Z';

/** Opens Sam's Home as Dana at 7:52 PM, with the demo family seeded for that time. */
export async function openEveningPhone({ server, openPhone }) {
  server.clock.setNow(EVENING);
  await server.seedDemoFamily();
  const phone = await openPhone();
  await phone.signIn('dana@example.com');
  await phone.openPatient('Sam');
  return phone;
}
