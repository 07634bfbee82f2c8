import { t } from './index';
import { formatShortDate } from '../utils/dateFormat';

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const SECONDS_PER_MINUTE = 60;

function formatParams(params) {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [
      name,
      ISO_DATE_PATTERN.test(value) ? formatShortDate(value) : value,
    ]),
  );
}

/** Returns the user's sentence for an HttpError or a field error, never the server's message. */
export function describeError({ code, params = {} }) {
  const retryAfterMinutes = Math.ceil(params.retryAfterSeconds / SECONDS_PER_MINUTE);
  return t([`errors.${code}`, 'errors.internal_error'], {
    context: params.holder,
    replace: { ...formatParams(params), retryAfterMinutes },
  });
}
