import { runEntryPoint } from '../src/config.ts';
import { loadDevConfig } from './dev-config.ts';
import { startDevApi } from './start-dev-api.ts';

await runEntryPoint(() => startDevApi(loadDevConfig()));
