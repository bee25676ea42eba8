import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const runProgram = promisify(execFile);

/** Returns the environment in which a production process shares a development server's database. */
export function createProcessEnvironment({
  databaseUrl,
  smtpUrl,
  mailFrom,
  publicUrl,
}) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: mailFrom,
    PUBLIC_URL: publicUrl,
    PORT: '0',
  };
}

/** Runs one of the server's scripts to its end. Rejects with `code` and `stderr` if it fails. */
export function runScript(scriptPath, env) {
  return runProgram(process.execPath, [scriptPath], {
    cwd: SERVER_DIRECTORY,
    env,
  });
}

/**
 * Starts a server in a child process and returns `{url, pid, stop}`. The script's first line of
 * output must be JSON with its `port`. `stop(signal)` resolves with the exit code.
 */
export async function startServerProcess(env, scriptPath = 'src/index.js') {
  const child = spawn(process.execPath, [scriptPath], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const lines = createInterface({ input: child.stdout });
  const [firstLine] = await Promise.race([
    once(lines, 'line'),
    exitCode.then(() => []),
  ]);
  if (!firstLine) {
    throw new Error(
      `${scriptPath} exited with code ${await exitCode} before it listened.`,
    );
  }
  lines.close();
  child.stdout.resume();

  return {
    url: `http://127.0.0.1:${JSON.parse(firstLine).port}`,
    pid: child.pid,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
