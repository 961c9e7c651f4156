const { spawn } = require('node:child_process');

const port = process.env.PORT ?? '8081';

const server = spawn(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'start',
    __dirname,
    '--localhost',
    '--port',
    port,
    ...process.argv.slice(2),
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Without this, Expo downloads its DevTools application.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
);

console.log(`Saldora:     http://localhost:${port}`);
console.log(`Demo ledger: http://localhost:${port}/?demo`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => server.kill(signal));
}
server.on('exit', exitCode => process.exit(exitCode ?? 1));
