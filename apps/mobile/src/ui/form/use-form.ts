import { getIn, useFormik } from 'formik';
import { useState } from 'react';
import type { z } from 'zod';
import type { ErrorCode } from '@mall/core/contract/errors';
import { ApiError, getErrorMessage } from '../../platform/api';
import { translateIssue } from './translate-issue';
import { useFormStrings } from './strings';

/** The props that connect a control to a form. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur: () => void;
  error: string | undefined;
}

export interface Form<Values> {
  values: Values;
  field: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  /** Binds a nested value by its dot-separated path, such as `options.0.name`. */
  fieldAt: <Value>(path: string) => FieldBinding<Value>;
  setValues: (changes: Partial<Values>) => void;
  /** Clears errors and makes `values`, by default `initialValues`, the unchanged state. */
  reset: (values?: Values) => void;
  submit: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** Why the last submit failed, for `FormError`. */
  error: string | undefined;
}

interface FormOptions<Values, Output, Input> {
  schema: z.ZodType<Output, Input>;
  initialValues: Values;
  /** Receives the schema's output and the validated values, whose instants are still ISO strings. A rejection is shown in the form. */
  onSubmit: (output: Output, values: Values & Input) => unknown;
  /** By field path: replaces the general "check this entry" of a pattern, refinement or server refusal. */
  messages?: Record<string, string>;
  /** API error codes that belong beside a field, such as `{ emailTaken: 'email' }`. */
  errorFields?: Partial<Record<ErrorCode, NoInfer<keyof Values & string>>>;
}

type MessagesByPath = Record<string, string>;

export function useForm<Values extends object, Output, Input>({
  schema,
  initialValues,
  onSubmit,
  messages = {},
  errorFields = {},
}: FormOptions<Values, Output, Input>): Form<Values> {
  const t = useFormStrings();
  const [failure, setFailure] = useState<{ error: unknown; values: Values } | null>(null);
  const [savedValues, setSavedValues] = useState<Values | null>(null);

  const formik = useFormik<Values>({
    initialValues,
    onSubmit: async (values, { setFormikState }) => {
      setFailure(null);
      const result = schema.safeParse(values);
      if (!result.success) return;
      try {
        await onSubmit(result.data, values as Values & Input);
        setSavedValues(values);
        setFormikState((state) => ({ ...state, touched: {}, submitCount: 0 }));
      } catch (error) {
        setFailure({ error, values });
      }
    },
  });

  function getSchemaErrors(): MessagesByPath {
    const errors: MessagesByPath = {};
    for (const issue of schema.safeParse(formik.values, { reportInput: true }).error?.issues ?? []) {
      const path = issue.path.join('.');
      errors[path] ??= translateIssue(issue) ?? messages[path] ?? t('invalid');
    }
    return errors;
  }

  function getServerErrors(): MessagesByPath {
    const error = failure?.error;
    if (!(error instanceof ApiError)) return {};
    const fieldsByCode: Partial<Record<string, string>> = errorFields;
    const fieldName = fieldsByCode[error.code];
    if (fieldName) return { [fieldName]: getErrorMessage(error) };
    return Object.fromEntries(
      error.fieldErrors
        .filter(({ path }) => path !== '' && getIn(formik.values, path) !== undefined)
        .map(({ path }) => [path, messages[path] ?? getErrorMessage(error)]),
    );
  }

  // Derived on each render, so that messages follow the current schema and language.
  const schemaErrors = getSchemaErrors();
  const serverErrors = getServerErrors();
  const wasSubmitted = formik.submitCount > 0;

  function getFieldError(path: string): string | undefined {
    const isUnchangedSinceFailure = Object.is(getIn(failure?.values, path), getIn(formik.values, path));
    if (serverErrors[path] && isUnchangedSinceFailure) return serverErrors[path];
    return wasSubmitted || getIn(formik.touched, path) === true ? schemaErrors[path] : undefined;
  }

  function getFormError(): string | undefined {
    if (failure && Object.keys(serverErrors).length === 0) return getErrorMessage(failure.error);
    const hasFieldError = Object.keys({ ...schemaErrors, ...serverErrors }).some(getFieldError);
    return wasSubmitted && hasFieldError ? (schemaErrors[''] ?? t('checkFields')) : undefined;
  }

  function bindField<Value>(path: string): FieldBinding<Value> {
    const { value, initialValue } = formik.getFieldMeta(path) as { value: Value; initialValue?: Value };
    return {
      value,
      error: getFieldError(path),
      onChange: (nextValue) => void formik.setFieldValue(path, nextValue),
      // Moving through a field without editing it is not an error yet.
      onBlur: () => {
        if (value !== initialValue) void formik.setFieldTouched(path);
      },
    };
  }

  return {
    values: formik.values,
    field: bindField,
    fieldAt: bindField,
    setValues: (changes) => {
      for (const [name, value] of Object.entries(changes)) void formik.setFieldValue(name, value);
    },
    reset: (values = initialValues) => {
      setFailure(null);
      formik.resetForm({ values });
    },
    submit: () => {
      if (!formik.isSubmitting) void formik.submitForm();
    },
    isSubmitting: formik.isSubmitting,
    hasUnsavedChanges: formik.dirty && !formik.isSubmitting && formik.values !== savedValues,
    error: getFormError(),
  };
}
