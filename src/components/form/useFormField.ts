import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

/** Binds a field component to the field `name` of a form, which must hold a `Value`. */
export interface FormFieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, Value>;
}

interface FormField<Value> {
  value: Value;
  setValue: (value: Value) => void;
  error: string | undefined;
  /** Lets the form focus the first invalid input. */
  registerInput: RefCallBack;
}

export function useFormField<Values extends FieldValues, Value>({
  control,
  name,
}: FormFieldProps<Values, Value>): FormField<Value> {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control, name });
  return { value, setValue: onChange, error: fieldState.error?.message, registerInput: ref };
}
