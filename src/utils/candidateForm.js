import { object, string } from 'yup';

import { optionalEmailSchema, requiredTextSchema } from './fieldSchemas';
import { normalizeDigits } from './numbers';

export const CANDIDATE_STAGES = ['applied', 'screening', 'offered', 'hired', 'dropped'];

export const candidateSchema = object({
  fullName: requiredTextSchema,
  email: optionalEmailSchema,
  phone: string().transform(normalizeDigits),
});

export function buildCandidateFormValues({
  fullName = '',
  email,
  phone,
  stage = 'applied',
  notes = '',
}) {
  return { fullName, email: email ?? '', phone: phone ?? '', stage, notes };
}

/** Omits `documentIds`, so that saving leaves the candidate's files as they are. */
export function buildCandidateBody({ id, version, fullName, email, phone, stage, notes }) {
  return { id, version, fullName, email: email || null, phone: phone || null, stage, notes };
}
