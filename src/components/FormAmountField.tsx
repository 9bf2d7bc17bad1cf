import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { AmountField } from './AmountField';
import type { TextFieldProps } from './TextField';

interface FormAmountFieldProps<Values extends FieldValues, Output>
  extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** An AmountField bound to the form field `name`. */
export const FormAmountField = <Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: FormAmountFieldProps<Values, Output>) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <AmountField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      {...fieldProps}
    />
  );
};
