/** The stand-in server of this Jest worker, and a new contractor for each test. */
import { randomUUID } from 'node:crypto';
import { globalAgent } from 'node:http';

import { createStandInClient } from './standInClient';
import { START_TIME } from './standInServer';

export const workerServer = JSON.parse(process.env.STAND_IN_SERVERS)[
  process.env.JEST_WORKER_ID - 1
];
export const standIn = createStandInClient(workerServer.url);

/** The logins `admin`, `approver`, `employee` and `colleague` of the current test's contractor. */
export const logins = {};
/** An API client for each of `logins`. */
export const clients = {};

// The server can close a kept-alive socket at the moment it is reused.
globalAgent.keepAlive = false;

afterEach(() => standIn.clearFaults());

beforeEach(async () => {
  await standIn.setClock(START_TIME);
  Object.assign(logins, await standIn.createContractor());
  for (const [name, login] of Object.entries(logins))
    clients[name] = await standIn.createUserClient(login);
});

/** Moves the clocks of the phone and the server forward. */
export async function advanceClocks({ minutes }) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await standIn.setClock(new Date().toISOString());
}

export async function readMailedCode(email) {
  const mails = await standIn.listMails(email);
  return mails.flatMap((mail) => mail.body.match(/\b\d{6}\b/) ?? []).at(-1);
}

export function postAction(client, { id, version }, action, fields) {
  return client.post(`/requests/${id}/${action}`, { version, ...fields });
}

export function createDraft(client, type, payload, documentIds = []) {
  return client.post('/requests', { id: randomUUID(), type, payload, documentIds });
}

export async function submitRequest(client, ...draftArguments) {
  return postAction(client, await createDraft(client, ...draftArguments), 'submit');
}

/** Five working days by default. */
export function submitVacation(client, startDate = '2027-02-07', endDate = '2027-02-11') {
  return submitRequest(client, 'vacation', { startDate, endDate });
}

export function submitOvertime(client, date, hours) {
  return submitRequest(client, 'overtime', { date, hours, siteCode: 'JUB-02' });
}

/** Submits 8 hours at JUB-02 on each of the first five days, with `changes` on the first. */
export async function submitWeek(client, weekStart = '2027-01-03', changes = {}) {
  const entries = [0, 1, 2, 3, 4].map((offset) => ({
    date: new Date(Date.parse(weekStart) + offset * 86_400_000).toISOString().slice(0, 10),
    regularHours: 8,
    siteCode: 'JUB-02',
    ...(offset === 0 && changes),
  }));
  const { id, version } = await client.put('/timesheets', { weekStart, entries, version: null });
  return client.post(`/timesheets/${id}/submit`, { version });
}

export function createDependent(client) {
  return client.post('/dependents', {
    fullName: 'Sana Khan',
    relation: 'child',
    birthDate: '2018-05-14',
  });
}

export async function postUserAction({ id }, action, fields) {
  const { version } = await clients.admin.get(`/users/${id}`);
  return clients.admin.post(`/users/${id}/${action}`, { version, ...fields });
}

export async function editUser({ id }, changes) {
  return clients.admin.put(`/users/${id}`, {
    ...(await clients.admin.get(`/users/${id}`)),
    ...changes,
  });
}

export async function listItems(client, url) {
  return (await client.get(url)).items;
}
