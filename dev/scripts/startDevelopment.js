import { existsSync } from 'node:fs';
import concurrently from 'concurrently';

if (!existsSync('server/node_modules')) {
  console.error('The server packages are missing. Run: npm ci --prefix server');
  process.exit(1);
}

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server' },
    {
      name: 'preview',
      command: 'npm run --silent preview -- --clearScreen false',
    },
    { name: 'metro', command: 'npm run --silent start -- --no-interactive' },
  ],
  {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['green', 'yellow', 'blue'],
  },
);

await result.catch(() => {
  process.exitCode = 1;
});
