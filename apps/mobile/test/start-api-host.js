const { fork } = require('node:child_process');
const { once } = require('node:events');
const { join } = require('node:path');

module.exports = async function startApiHost() {
  globalThis.apiHost = fork(require.resolve('@photo-calorie/api/test/test-api-host.ts'), {
    // The repository's root, where .env is.
    cwd: join(__dirname, '../../..'),
    execArgv: ['--import', 'tsx'],
  });
  const exitPromise = once(globalThis.apiHost, 'exit').then(() => []);
  const [url] = await Promise.race([once(globalThis.apiHost, 'message'), exitPromise]);
  if (!url) throw new Error('The test API host exited before it was ready');
  process.env.TEST_API_HOST_URL = url;
};
