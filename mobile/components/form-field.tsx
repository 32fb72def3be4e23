import { useField, useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { useFieldRules, type NumberRule } from '@/hooks/use-field-rules';

import { TextField, type TextFieldProps } from './text-field';

interface FormFieldProps extends TextFieldProps {
  name: string;
  validate?: (typed: string) => string | undefined;
}

/** A text field of the enclosing Formik form. Its error shows once it has been left or the form submitted. */
export function FormField({ name, validate, ...field }: FormFieldProps): ReactNode {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>({ name, validate });
  const { submitForm } = useFormikContext();
  return (
    <TextField
      value={value}
      error={touched ? error : undefined}
      onChangeText={(typed) => void setValue(typed)}
      onBlur={() => void setTouched(true)}
      onSubmitEditing={() => void submitForm()}
      {...field}
    />
  );
}

export function NameField(field: Omit<FormFieldProps, 'validate'>): ReactNode {
  return <FormField {...field} validate={useFieldRules().nameError} />;
}

export function NumberField({
  rule,
  ...field
}: Omit<FormFieldProps, 'validate'> & { rule: NumberRule }): ReactNode {
  const { numberError } = useFieldRules();
  return (
    <FormField
      inputMode="decimal"
      selectTextOnFocus
      {...field}
      validate={(typed) => numberError(typed, rule)}
    />
  );
}
