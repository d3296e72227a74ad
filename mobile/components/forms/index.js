export { CodeField } from './CodeField';
export { Field } from './Field';
export { DateField, SelectField, TextField } from './fields';
export { ResendCode } from './ResendCode';
export { useForm } from './useForm';
