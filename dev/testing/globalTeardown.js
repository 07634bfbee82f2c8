module.exports = async function stopWorkerServers() {
  await Promise.all(globalThis.standInServers.map((server) => server.stop()));
};
