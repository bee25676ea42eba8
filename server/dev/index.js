import { runCommand, stopOnSignal } from '../src/runCommand.js';
import { loadEnvironment } from './databases.js';
import { DEMO_LOGINS } from './demo/seedDemoFamily.js';
import { startDevelopmentServer } from './startDevelopmentServer.js';

await runCommand(async () => {
  const { HOST, PORT = 3000 } = loadEnvironment();
  const server = await startDevelopmentServer({
    databaseName: 'goldcrest_dev',
    host: HOST,
    port: PORT,
  });
  stopOnSignal(server.stop);
  if ((await server.database.models.user.count()) === 0) {
    await server.seedDemoFamily();
  }
  console.log(`API: ${server.url}`);
  console.log(`Caught e-mail, with sign-in codes: ${server.url}/dev/mail`);
  console.log(
    `Demo logins: ${DEMO_LOGINS.map(login => login.email).join(', ')}`,
  );
});
