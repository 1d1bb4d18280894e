const { once } = require('node:events');

module.exports = async function stopApiHost() {
  globalThis.apiHost.disconnect();
  await once(globalThis.apiHost, 'exit');
};
