export { FormRepeatField } from './FormRepeatField';
