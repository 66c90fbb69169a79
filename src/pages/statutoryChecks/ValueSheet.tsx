import type { ReactElement, ReactNode } from 'react';
import * as yup from 'yup';
import { Form, Sheet, SubmitButton, useForm } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';

interface ValueSheetProps<Value> {
  title: string;
  schema: yup.AnySchema;
  initialValue: Value;
  submitLabel?: string;
  onSubmit(value: Value): void;
  onClose(): void;
  /** A form field with the name `value`. */
  children: ReactNode;
}

/** Edits one value of a list that cannot hold text fields. Closing it keeps what was typed. */
export function ValueSheet<Value>({
  title,
  schema,
  initialValue,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: ValueSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { value: initialValue },
    schema: yup.object({ value: schema }) as unknown as yup.Schema<{ value: Value }>,
    onSubmit({ value }) {
      onSubmit(value);
      onClose();
    },
  });
  return (
    <Form form={form}>
      <Sheet
        isVisible
        title={title}
        onClose={form.dirty ? form.submitForm : onClose}
        footer={<SubmitButton label={submitLabel ?? t('done')} />}
      >
        {children}
      </Sheet>
    </Form>
  );
}
