const { require: requireTypeScript } = require('tsx/cjs/api');

module.exports = async function startServer() {
  const { startTemporaryServer } = requireTypeScript('../../dev/scripts/temporaryServer.ts', __filename);
  globalThis.temporaryServer = await startTemporaryServer();
  process.env.TEST_SERVER_URL = globalThis.temporaryServer.url;
};
