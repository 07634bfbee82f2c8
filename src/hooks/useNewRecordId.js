import { useState } from 'react';

import { useDevice } from './useDevice';

/** The id of the record that a form creates, so that Retry after a lost response makes only one. */
export function useNewRecordId() {
  const [id] = useState(useDevice().system.createUuid);
  return id;
}
