const { disconnectNetwork, fillField, scrollToText, SEEDED_LOGINS } = require('./steps');

const submitApproverLogin = (app) => app.submitCredentials(SEEDED_LOGINS.approver);

async function submitWrongPassword(app) {
  const { employee } = await app.standIn.createContractor();
  await app.submitCredentials({ email: employee.email, password: 'wrong-password' });
}

async function submitTemporaryPassword(app) {
  const { admin, employee } = await app.standIn.createContractor();
  const adminClient = await app.standIn.createUserClient(admin);
  const { version } = await adminClient.get(`/users/${employee.id}`);
  const { temporaryPassword } = await adminClient.post(`/users/${employee.id}/reset-password`, {
    version,
  });
  await app.submitCredentials({ email: employee.email, password: temporaryPassword });
}

module.exports = {
  signIn: { steps: [scrollToText('auth.signIn')] },
  signInWrong: { steps: [submitWrongPassword, scrollToText('errors.invalid_credentials')] },
  signInOffline: { steps: [scrollToText('auth.signIn'), disconnectNetwork] },
  forgotPassword: { steps: ['auth.forgotPassword'] },
  code: { steps: [submitApproverLogin, fillField('auth.code', '4071')] },
  setPassword: { steps: [submitTemporaryPassword, 'auth.savePassword'] },
};
