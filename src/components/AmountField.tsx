import { TextField, type TextFieldProps } from './TextField';

/** A field for pounds. Validate its text with `createAmountSchema`. */
export const AmountField = (fieldProps: TextFieldProps) => (
  <TextField
    prefix={fieldProps.value?.includes('£') ? undefined : '£'}
    inputMode="decimal"
    enterKeyHint="done"
    autoCorrect={false}
    selectTextOnFocus
    {...fieldProps}
  />
);
