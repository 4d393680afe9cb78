import {
  get,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { ApiError, type ErrorCode } from '../services/api';
import { useErrorMessage } from './useErrorMessage';

/**
 * Returns a mutation's `onError`, which puts each server error beside its
 * field. `fieldsByCode` assigns whole-request codes to fields. Anything else
 * goes to `formState.errors.root`.
 */
export function useFormErrorHandler<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldsByCode: Partial<Record<ErrorCode, Path<Values>>> = {}
): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();

  return (error) => {
    const apiError = error instanceof ApiError ? error : null;
    const knownFieldErrors = (apiError?.fieldErrors ?? []).filter(
      ({ field }) => get(form.getValues(), field) !== undefined
    );
    knownFieldErrors.forEach(({ field, code }, index) =>
      form.setError(
        field as Path<Values>,
        {
          type: code,
          message: getErrorMessage(code === apiError?.code ? error : code),
        },
        { shouldFocus: index === 0 }
      )
    );
    if (knownFieldErrors.length === 0) {
      const field = apiError ? fieldsByCode[apiError.code] : undefined;
      form.setError(field ?? 'root', { message: getErrorMessage(error) });
    }
  };
}
