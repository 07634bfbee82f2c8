/** How each kind of draft is read from and written to the server. */
import isEqual from 'fast-deep-equal';

import { createRequest, getRequest, updateRequest } from '../api/requests';
import { getWeek, saveTimesheet } from '../api/timesheets';

const CREATED_VERSION = 1;

const requestEndpoint = {
  hasContent(request, { payload, documentIds }) {
    return (
      Object.entries(payload).every(([name, value]) => isEqual(request.payload[name], value)) &&
      isEqual([...request.documentIds].sort(), [...documentIds].sort())
    );
  },

  async findRecord(id) {
    try {
      return await getRequest(id);
    } catch (error) {
      if (error.code === 'not_found') return null;
      throw error;
    }
  },

  async writeRecord({ id, type, content }, version) {
    if (version !== null) return updateRequest({ id, version, ...content });
    // A repeated create returns the stored request, which may hold earlier content.
    const request = await createRequest({ id, type, ...content });
    if (requestEndpoint.hasContent(request, content)) return request;
    return updateRequest({ id, version: CREATED_VERSION, ...content });
  },
};

const timesheetEndpoint = {
  hasContent: (timesheet, { entries }) => isEqual(timesheet.entries, entries),
  findRecord: async (weekStart) => (await getWeek(weekStart)).timesheet,
  writeRecord: ({ id, content }, version) => saveTimesheet({ weekStart: id, version, ...content }),
};

export const DRAFT_ENDPOINTS = { request: requestEndpoint, timesheet: timesheetEndpoint };
