/** yup schemas for single fields. Their messages are those of the server's error codes. */
import { Big } from 'big.js';
import { array, mixed, number, string } from 'yup';

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits';
import { parseDecimal } from './numbers';
import { describeError } from '../i18n/errorMessages';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** Returns a message function, so the sentence is in the language of the moment of validation. */
export function buildMessage(code, params) {
  return () => describeError({ code, params });
}

export const requiredTextSchema = string().trim().required(buildMessage('required'));

export const requiredChoiceSchema = mixed().required(buildMessage('required'));

/** Casts the `{ id, fullName }` of an ApproverField to the id. */
export const userIdSchema = mixed()
  .nullable()
  .transform((user) => user?.id ?? null);

export const finishedUploadsSchema = array().max(0, buildMessage('upload_unfinished'));

export const optionalEmailSchema = string()
  .trim()
  .matches(EMAIL_PATTERN, { message: buildMessage('invalid_email'), excludeEmptyString: true });

export const emailSchema = optionalEmailSchema.required(buildMessage('required'));

export const currentPasswordSchema = string().required(buildMessage('required'));

export const newPasswordSchema = string()
  .min(MIN_PASSWORD_LENGTH, buildMessage('too_short', { min: MIN_PASSWORD_LENGTH }))
  .test(
    'max-length',
    buildMessage('too_long', { max: MAX_PASSWORD_LENGTH }),
    (password) => [...password].length <= MAX_PASSWORD_LENGTH,
  );

export function buildEndDateSchema(startFieldName) {
  return requiredTextSchema.test(
    'date-order',
    buildMessage('end_before_start'),
    (endDate, { parent }) => !(endDate < parent[startFieldName]),
  );
}

/** Casts typed text to a number, or to null when it is blank. */
export function buildDecimalSchema({ min, max, step, isRequired = true }) {
  const schema = number()
    .transform((value, text) => (typeof text === 'string' ? parseDecimal(text) : value))
    .typeError(buildMessage('invalid_number'))
    .min(min, buildMessage('too_small', { min }))
    .max(max, buildMessage('too_large', { max }))
    .test(
      'step',
      buildMessage('invalid_step', { step }),
      (value) => !step || !value || new Big(value).mod(step).eq(0),
    );
  return isRequired ? schema.required(buildMessage('required')) : schema.nullable();
}
