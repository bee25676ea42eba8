const EVENING = '2027-01-11T00:52:00.000Z';

/** Opens Sam's Home as `email`, by default Dana, at 7:52 PM, with the demo family seeded for that time. */
export async function openEveningPhone(
  { server, openPhone },
  email = 'dana@example.com',
) {
  server.clock.setNow(EVENING);
  await server.seedDemoFamily();
  const phone = await openPhone();
  await phone.signIn(email);
  await phone.openPatient('Sam');
  return phone;
}
