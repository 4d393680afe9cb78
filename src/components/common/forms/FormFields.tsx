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
      validate: (value) =>
        value.trim() === '' ? t('errors.field_required') : validate?.(value),
    },
  });
  const onChange: (value: Value | '') => void = field.onChange;
  return {
    value: field.value as Value | '',
    onChange,
    error: fieldState.error?.message,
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
