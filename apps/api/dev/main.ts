import { fork } from 'node:child_process';
import { resolve } from 'node:path';
import { runEntryPoint } from '../src/config.ts';
import { loadDevConfig } from './dev-config.ts';
import { startDevApi } from './start-dev-api.ts';

/** Expo inherits the terminal, which it needs for the QR code and its keyboard commands. */
function startExpo(apiPort: number): void {
  console.log('On a phone, scan the QR code with Expo Go for SDK 57 (https://expo.dev/go).');
  console.log(
    "The App Store's Expo Go is older: on an iPhone, use https://sign.expo.dev or a development build.\n",
  );

  const expo = fork(resolve('node_modules/expo/bin/cli'), ['start', ...process.argv.slice(2)], {
    cwd: 'apps/mobile/dev',
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
    execArgv: [],
  });
  expo.once('exit', (exitCode) => process.exit(exitCode));
  for (const signal of ['SIGTERM', 'SIGINT'] as const) {
    process.once(signal, () => expo.kill(signal));
  }
}

await runEntryPoint(async () => {
  const config = loadDevConfig();
  await startDevApi(config);
  startExpo(config.port);
});
