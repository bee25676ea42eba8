import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** Returns a react-hook-form instance that validates with the zod `schema`. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({
    resolver: zodResolver(schema),
    defaultValues,
    shouldFocusError: false,
  });
}
