import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { saveFormSnapshot, useDraftStore } from '../store/draftStore';

export function useValidatedForm(schema, defaultValues, options) {
  return useForm({ resolver: yupResolver(schema), defaultValues, ...options });
}

/** A form whose unsaved values are stored on every change, and restored after a restart. */
export function useScreenForm(schema, defaultValues) {
  const route = useRoute();
  const navigation = useNavigation();
  const form = useValidatedForm(schema, defaultValues);
  const { getValues, reset, subscribe } = form;

  useEffect(() => {
    const snapshot = useDraftStore.getState().formSnapshots[route.key];
    if (snapshot) reset(snapshot.values, { keepDefaultValues: true });
  }, [reset, route.key]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveFormSnapshot(route, values),
      }),
    [subscribe, route],
  );

  // A form that opened another one is restored under it, even if it has no changes itself.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        if (navigation.getState().routes.some(({ key }) => key === route.key))
          saveFormSnapshot(route, getValues());
      }),
    [navigation, route, getValues],
  );

  return form;
}

/** Tells whether the user has worked in the form of this screen. */
export function useHasFormSnapshot() {
  const { key } = useRoute();
  return useDraftStore((state) => key in state.formSnapshots);
}
