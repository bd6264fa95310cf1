export {
  FormCurrencyField,
  FormDateField,
  FormSegmentedField,
  FormSelectField,
  FormSwitchField,
} from './FormChoiceFields';
export { FormSheet } from './FormSheet';
export { FormAmountInput, FormNumberField, FormTextField } from './FormTextFields';
export { useFormField, type FormFieldProps } from './useFormField';
