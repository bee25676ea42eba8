import { SetupError } from './errors.js';

/** Runs the main function of a command. A SetupError ends the process with its message alone. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SetupError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}

/** Calls `stop` once, on the first SIGTERM or SIGINT, and then exits even if a socket is still open. */
export function stopOnSignal(stop) {
  let stopping;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
