import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

export function useValidatedForm(schema, defaultValues, options) {
  return useForm({ resolver: yupResolver(schema), defaultValues, ...options });
}
