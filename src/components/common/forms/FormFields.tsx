// Required fields that read and write the surrounding react-hook-form provider.
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './Field';
import { Select, type Option } from './Select';
import { TextField, type TextFieldProps } from './TextField';

/** Returns `value`, `onChange` and `error` for any control that holds text. */
export function useRequiredField<Value extends string = string>(
  name: string,
  validate?: (value: string) => string | undefined
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Record<string, string>>({
    name,
    rules: {
      validate: {
        field_required: (value) => value.trim() !== '',
        format: (value) => validate?.(value),
      },
    },
  });
  const { error } = fieldState;
  const onChange: (value: Value | '') => void = field.onChange;
  return {
    value: field.value as Value | '',
    onChange,
    // `field_required` is an error code; the other types bring their message.
    error:
      error && t(`errors.${error.type}`, { defaultValue: error.message ?? '' }),
  };
}

export function FormTextField({
  name,
  ...props
}: TextFieldProps & { name: string }) {
  const { onChange, ...field } = useRequiredField(name);
  return <TextField {...props} {...field} onChangeText={onChange} />;
}

interface FormSelectProps extends FieldProps {
  name: string;
  options: readonly Option[];
  isDisabled?: boolean;
}

export function FormSelect({ name, ...props }: FormSelectProps) {
  return <Select {...props} {...useRequiredField(name)} />;
}
