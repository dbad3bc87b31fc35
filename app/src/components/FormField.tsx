import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Parsed> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
}

/** A `Field` bound to one text value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
  const { control, name, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
