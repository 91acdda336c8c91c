import { useController } from 'react-hook-form';

import type { ObservationValues } from './observationValues';

type FieldName = keyof ObservationValues;

/** One field of the enclosing `FormProvider`. */
export function useObservationField<Name extends FieldName>(name: Name) {
  const { field, fieldState } = useController<ObservationValues, Name>({ name });
  const setValue: (value: ObservationValues[Name]) => void = field.onChange;
  return { value: field.value, setValue, error: fieldState.error?.message };
}
