import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDevice } from './useDevice';

/** The id of the record that a form creates, so that Retry after a lost response makes only one. */
export function useNewRecordId() {
  const [id] = useState(useDevice().system.createUuid);
  return id;
}

/** Like useNewRecordId, but held in the route, so that a restored form uses the same id. */
export function useRouteRecordId() {
  const navigation = useNavigation();
  const generatedId = useNewRecordId();
  const { newRecordId = generatedId } = useRoute().params;

  useEffect(() => navigation.setParams({ newRecordId }), [navigation, newRecordId]);
  return newRecordId;
}
