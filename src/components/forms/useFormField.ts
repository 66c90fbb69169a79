import type { FormikProps } from 'formik';
import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { EntityName, EntityValues } from '../../domain/entities/registry';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useScrollIntoView } from '../screen/useScrollIntoView';

/** The props of a field that takes its value from the form's `name`. */
export type BoundProps<Props> = Omit<Props, 'value' | 'onChange'> & { name: string };

export interface FormField<Value> {
  value: Value;
  onChange(value: Value): void;
  /** Set once a submit was tried, or the field was left with a changed value. */
  error: string | undefined;
  /** The view to scroll to when a submit fails on this field. */
  frameRef: RefObject<View | null>;
}

type FieldForm = Pick<
  FormikProps<unknown>,
  'values' | 'getFieldMeta' | 'submitCount' | 'isSubmitting'
> & {
  setFieldValue(name: string, value: unknown): unknown;
  setFieldTouched(name: string, isTouched: boolean, shouldValidate: boolean): unknown;
};

export const FieldFormContext = createContext<FieldForm | null>(null);

export function useFieldForm(): FieldForm {
  const form = useContext(FieldFormContext);
  if (!form) throw new Error('A form field must be inside a Form');
  return form;
}

/** The form's current values, which have not been validated. */
export function useFormValues<Values>(): Values {
  return useFieldForm().values as Values;
}

export function useFormField<Value>(name: string): FormField<Value> {
  const { getFieldMeta, setFieldValue, submitCount, isSubmitting } = useFieldForm();
  const scrollIntoView = useScrollIntoView();
  const frameRef = useRef<View>(null);
  const { value, initialValue, touched, error: fieldError } = getFieldMeta<Value>(name);
  const isErrorShown = submitCount > 0 || (touched && value !== initialValue);
  const error = isErrorShown && typeof fieldError === 'string' ? fieldError : undefined;

  const handledSubmitCount = useRef(submitCount);
  useEffect(() => {
    if (isSubmitting || handledSubmitCount.current === submitCount) return;
    handledSubmitCount.current = submitCount;
    if (error) scrollIntoView(frameRef.current);
  }, [error, isSubmitting, submitCount, scrollIntoView]);

  return { value, error, frameRef, onChange: (newValue) => void setFieldValue(name, newValue) };
}

/** Returns the `name` and `label` props of the form control for a field of `entity`. */
export function useFieldProps<Name extends EntityName>(
  entity: Name,
  pathPrefix = '',
): (field: keyof EntityValues<Name> & string) => { name: string; label: string } {
  const { getFieldLabel } = useRecordLabels();
  return (field) => ({ name: pathPrefix + field, label: getFieldLabel(entity, field) });
}
