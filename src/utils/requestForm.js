/** The default values and the validation of each request type, and conversion to and from drafts. */
import { object } from 'yup';

import {
  buildDecimalSchema,
  buildEndDateSchema,
  finishedUploadsSchema,
  requiredChoiceSchema,
  requiredTextSchema,
} from './fieldSchemas';
import { normalizeDigits, parseDecimal } from './numbers';

const MAX_OVERTIME_HOURS = 12;
const OVERTIME_STEP_HOURS = 0.5;
const MAX_ADVANCE_AMOUNT = 1_000_000_000;
/** The form holds these as typed text. */
const DECIMAL_FIELDS = ['hours', 'advanceAmount'];

const mobilizationShape = { effectiveDate: requiredTextSchema, siteCode: requiredTextSchema };

const SHAPES_BY_TYPE = {
  vacation: { startDate: requiredTextSchema, endDate: buildEndDateSchema('startDate') },
  overtime: {
    date: requiredTextSchema,
    hours: buildDecimalSchema({
      min: OVERTIME_STEP_HOURS,
      max: MAX_OVERTIME_HOURS,
      step: OVERTIME_STEP_HOURS,
    }),
    siteCode: requiredTextSchema,
  },
  travel: {
    origin: requiredTextSchema,
    destination: requiredTextSchema,
    departDate: requiredTextSchema,
    returnDate: buildEndDateSchema('departDate'),
    advanceAmount: buildDecimalSchema({ min: 0, max: MAX_ADVANCE_AMOUNT, isRequired: false }),
  },
  mobilization: mobilizationShape,
  demobilization: mobilizationShape,
  insurance: { action: requiredChoiceSchema },
};

export function buildRequestSchema(type) {
  return object({ ...SHAPES_BY_TYPE[type], uploads: finishedUploadsSchema });
}

export function buildDefaultPayload(type, { today = null, currentSiteCode } = {}) {
  const siteCode = currentSiteCode ?? '';
  return {
    vacation: { leaveType: 'annual', startDate: null, endDate: null, halfDay: false, reason: '' },
    overtime: { date: today, hours: null, siteCode, reason: '' },
    travel: {
      origin: '',
      destination: '',
      departDate: null,
      returnDate: null,
      advanceAmount: null,
      purpose: '',
    },
    mobilization: { effectiveDate: null, siteCode: '', reason: '' },
    demobilization: { effectiveDate: null, siteCode, reason: '' },
    insurance: { action: null, dependentIds: [], note: '' },
  }[type];
}

function mapPayloadFields(type, getValue) {
  const names = Object.keys(buildDefaultPayload(type));
  return Object.fromEntries(names.map((name) => [name, getValue(name)]));
}

/** Returns the content exactly as the server stores it, so that sync can compare the two. */
export function buildRequestContent(type, values) {
  const payload = mapPayloadFields(type, (name) => {
    if (DECIMAL_FIELDS.includes(name)) return parseDecimal(values[name]);
    if (name === 'siteCode') return normalizeDigits(values[name].trim());
    return typeof values[name] === 'string' ? values[name].trim() : values[name];
  });
  return { payload, documentIds: values.documents.map(({ id }) => id) };
}

export function buildRequestFormValues({ type, payload, documents, version }) {
  const fields = mapPayloadFields(type, (name) =>
    DECIMAL_FIELDS.includes(name) ? String(payload[name] ?? '') : payload[name],
  );
  const values = { ...fields, documents, uploads: [] };
  return { ...values, base: { version, content: buildRequestContent(type, values) } };
}

/** A draft may be incomplete, but saving must not drop an upload or text that is not a number. */
export function listRequestDraftFields(values) {
  const unparsedFields = DECIMAL_FIELDS.filter((name) =>
    Number.isNaN(parseDecimal(values[name] ?? '')),
  );
  return ['uploads', ...unparsedFields];
}

/** Gives a queued draft the shape of a request from the server. */
export function convertDraftToRequest({ id, type, content, documents, baseVersion }) {
  return { id, type, status: 'draft', payload: content.payload, documents, version: baseVersion };
}
