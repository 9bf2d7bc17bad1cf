import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

const SERVER_COMMAND = '.venv/bin/python -m dev.main';

// An iPhone reaches this computer only by its network address.
process.env.PUBLIC_URL = `http://${process.env.DEV_HOST ?? '127.0.0.1'}:8000`;

// Poetry writes this script last, so it is also missing after an interrupted install.
if (!existsSync('server/.venv/bin/quidflip')) {
  console.error(
    "The server's packages are missing. Run: poetry -C server install",
  );
  process.exit(1);
}

const preparation = spawnSync(`${SERVER_COMMAND} prepare-database`, {
  cwd: 'server',
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`
Preview:      http://localhost:5173
Phone:        npm run ios, or npm run android, in another terminal
Test logins:  free@example.com, plus@example.com, expired@example.com
              Sign-in codes appear in this log.
`);

const { result } = concurrently(
  [
    { name: 'api', cwd: 'server', command: `${SERVER_COMMAND} start-api` },
    {
      name: 'worker',
      cwd: 'server',
      command: `${SERVER_COMMAND} start-worker`,
    },
    { name: 'metro', command: 'react-native start --no-interactive' },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mjs' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
result.catch(() => {
  process.exitCode = 1;
});
