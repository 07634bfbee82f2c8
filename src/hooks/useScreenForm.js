import { useNavigation, useRoute } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent } from 'react';

import { useValidatedForm } from './useValidatedForm';
import { saveFormSnapshot, useDraftStore } from '../store/draftStore';

function pickChangedValues({ getValues, formState }) {
  const entries = Object.entries(getValues());
  return Object.fromEntries(
    entries.filter(([name, value]) => !isEqual(value, formState.defaultValues[name])),
  );
}

/**
 * A form whose unsaved values are stored on every change, and restored after a restart.
 * With `storesChangesOnly`, the other fields show the record as it is by then.
 */
export function useScreenForm(schema, defaultValues, { storesChangesOnly } = {}) {
  const route = useRoute();
  const navigation = useNavigation();
  const form = useValidatedForm(schema, defaultValues);
  const { getValues, reset, subscribe } = form;

  const storeSnapshot = useEffectEvent(() => {
    const isOpen = navigation.getState().routes.some(({ key }) => key === route.key);
    if (isOpen) saveFormSnapshot(route, storesChangesOnly ? pickChangedValues(form) : getValues());
  });

  useEffect(() => {
    const snapshot = useDraftStore.getState().formSnapshots[route.key];
    if (snapshot) reset({ ...getValues(), ...snapshot.values }, { keepDefaultValues: true });
  }, [getValues, reset, route.key]);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => storeSnapshot() }),
    [subscribe],
  );
  // A form that opened another one is restored under it, even if it has no changes itself.
  useEffect(() => navigation.addListener('blur', () => storeSnapshot()), [navigation]);

  return form;
}

/** Tells whether the user has worked in the form of this screen. */
export function useHasFormSnapshot() {
  const { key } = useRoute();
  return useDraftStore((state) => key in state.formSnapshots);
}
