/** Tells whether an error code means that the record changed after the app read it. */
export function isStaleCode(code) {
  return code === 'version_conflict' || code === 'invalid_status';
}
