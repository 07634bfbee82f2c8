import { object } from 'yup';

import { buildDecimalSchema, emailSchema, requiredTextSchema, userIdSchema } from './fieldSchemas';
import { DAY_STEP } from './limits';
import { normalizeDigits } from './numbers';

export const ROLES = ['employee', 'approver', 'admin'];
export const USER_STATUSES = ['active', 'invited', 'disabled'];

const DEFAULT_ENTITLEMENT_DAYS = 30;
const MAX_ENTITLEMENT_DAYS = 366;

export const userSchema = object({
  fullName: requiredTextSchema,
  email: emailSchema,
  employeeNumber: requiredTextSchema.transform(normalizeDigits),
  yearlyEntitlement: buildDecimalSchema({ min: 0, max: MAX_ENTITLEMENT_DAYS, step: DAY_STEP }),
  approverId: userIdSchema,
  replacementApproverId: userIdSchema,
});

/** The form values of a user, of a candidate who is hired, or of a blank invitation. */
export function buildUserFormValues(person) {
  return {
    fullName: person.fullName ?? '',
    email: person.email ?? '',
    employeeNumber: person.employeeNumber ?? '',
    yearlyEntitlement: String(person.yearlyEntitlement ?? DEFAULT_ENTITLEMENT_DAYS),
    role: person.role ?? 'employee',
    approverId: person.approver ?? null,
    requiresOneTimeCode: person.requiresOneTimeCode ?? false,
  };
}
