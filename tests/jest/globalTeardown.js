module.exports = function stopServer() {
  return globalThis.temporaryServer.stop();
};
