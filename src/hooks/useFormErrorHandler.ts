import { useEffect, useEffectEvent, useRef } from 'react';
import {
  get,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError, type ErrorCode } from '../services/api';
import { useErrorMessage } from './useErrorMessage';

const SERVER_ERROR_TYPE = 'server';

/**
 * Returns a mutation's `onError`, which puts each server error beside its
 * field. `fieldsByCode` assigns whole-request codes to fields. Anything else
 * goes to `formState.errors.root`. The form's errors follow a language change.
 */
export function useFormErrorHandler<Values extends FieldValues>(
  form: Pick<
    UseFormReturn<Values>,
    'getFieldState' | 'getValues' | 'setError' | 'trigger'
  >,
  fieldsByCode: Partial<Record<ErrorCode, Path<Values>>> = {}
): (error: unknown) => void {
  const { i18n } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const causesByField = useRef(new Map<string, unknown>());

  function setServerError(field: string, cause: unknown, shouldFocus = false) {
    causesByField.current.set(field, cause);
    form.setError(
      field as Path<Values>,
      { type: SERVER_ERROR_TYPE, message: getErrorMessage(cause) },
      { shouldFocus }
    );
  }

  const translateErrors = useEffectEvent(() => {
    const getErrorType = (field: string) =>
      form.getFieldState(field as Path<Values>).error?.type;

    causesByField.current.forEach((cause, field) => {
      if (getErrorType(field) === SERVER_ERROR_TYPE) {
        setServerError(field, cause);
      }
    });
    for (const field of Object.keys(form.getValues())) {
      const type = getErrorType(field);
      if (type !== undefined && type !== SERVER_ERROR_TYPE) {
        void form.trigger(field as Path<Values>);
      }
    }
  });
  useEffect(() => translateErrors(), [i18n.language]);

  return (error) => {
    const apiError = error instanceof ApiError ? error : null;
    const knownFieldErrors = (apiError?.fieldErrors ?? []).filter(
      ({ field }) => get(form.getValues(), field) !== undefined
    );
    knownFieldErrors.forEach(({ field, code }, index) =>
      setServerError(field, code === apiError?.code ? error : code, index === 0)
    );
    if (knownFieldErrors.length === 0) {
      const field = apiError ? fieldsByCode[apiError.code] : undefined;
      setServerError(field ?? 'root', error);
    }
  };
}
