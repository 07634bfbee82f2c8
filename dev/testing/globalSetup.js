const { startStandInServer } = require('./standInServer');

/** Starts one stand-in server for each Jest worker. */
module.exports = async function startWorkerServers({ maxWorkers }) {
  const servers = await Promise.all(Array.from({ length: maxWorkers }, () => startStandInServer()));
  globalThis.standInServers = servers;
  process.env.STAND_IN_SERVERS = JSON.stringify(servers);
};
