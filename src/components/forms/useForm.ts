import { useFormik, type FormikHelpers, type FormikProps, type FormikValues } from 'formik';
import type { Schema } from 'yup';
import { usePlatform } from '../../hooks/usePlatform';
import { useAction } from '../feedback/useAction';
import { castForm, validateForm } from './formSchema';

interface FormOptions<Values, Output> {
  initialValues: Values;
  schema: Schema<Output>;
  onSubmit(values: Output, helpers: FormikHelpers<Values>): unknown;
}

/** Formik with translated yup errors. A failed submit is shown as a toast and keeps the values. */
export function useForm<Values extends FormikValues, Output = Values>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>): FormikProps<Values> {
  const { clock } = usePlatform();
  const submitValues = useAction((values: Values, helpers: FormikHelpers<Values>) =>
    onSubmit(castForm(schema, values, clock), helpers),
  );
  return useFormik({
    initialValues,
    validate: (values) => validateForm(schema, values, clock),
    onSubmit: submitValues,
  });
}
