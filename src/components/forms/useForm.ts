import { useFormik, type FormikHelpers, type FormikProps, type FormikValues } from 'formik';
import type { Schema } from 'yup';
import { usePlatform } from '../../hooks/usePlatform';
import { useAction } from '../feedback/useAction';
import { castForm, validateForm, type FormContext } from './formSchema';

interface FormOptions<Values, Output> extends Pick<FormContext, 'storedValues'> {
  initialValues: Values;
  schema: Schema<Output>;
  onSubmit(values: Output, helpers: FormikHelpers<Values>): unknown;
}

/** Formik with translated yup errors. A failed submit is shown as a toast and keeps the values. */
export function useForm<Values extends FormikValues, Output = Values>({
  initialValues,
  storedValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>): FormikProps<Values> {
  const { clock } = usePlatform();
  const context = { ...clock, storedValues };
  const submitValues = useAction((values: Values, helpers: FormikHelpers<Values>) =>
    onSubmit(castForm(schema, values, context), helpers),
  );
  return useFormik({
    initialValues,
    validate: (values) => validateForm(schema, values, context),
    onSubmit: submitValues,
  });
}
