const { create } = require('axios');

function createJsonClient(baseURL, headers) {
  // A kept-alive socket can be closed by the server at the moment it is reused.
  const client = create({ baseURL, headers: { Connection: 'close', ...headers }, proxy: false });
  client.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      throw new Error(
        `${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`,
      );
    },
  );
  return client;
}

/** Calls the control routes of the stand-in server at `url`. */
function createStandInClient(url) {
  const client = createJsonClient(url);

  return {
    url,
    /** Resolves to the logins `{ admin, approver, employee, colleague }`. */
    createContractor: () => client.post('/dev/contractors'),
    addFault: (fault) => client.post('/dev/faults', fault),
    clearFaults: () => client.delete('/dev/faults'),
    setClock: (time) => client.put('/dev/clock', { time }),
    runJobs: () => client.post('/dev/jobs'),
    listMails: (recipient) => client.get('/dev/mailbox', { params: { recipient } }),

    /** Returns an axios instance that is signed in as `login` and resolves to response bodies. */
    async createUserClient({ email, password }) {
      const { accessToken } = await client.post('/auth/login', { email, password });
      return createJsonClient(url, { Authorization: `Bearer ${accessToken}` });
    },
  };
}

module.exports = { createStandInClient };
