import { useTranslation } from 'react-i18next';
import { ApiError, type ErrorCode } from '../services/api';
import { useDateFormatter } from '../utils';

/** Returns a function that translates an error code or anything thrown. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { formatShortDateTime } = useDateFormatter();

  return (error) => {
    const apiError = error instanceof ApiError ? error : null;
    const code =
      typeof error === 'string' ? (error as ErrorCode) : apiError?.code;
    const message = t(`errors.${code ?? 'unexpected'}`, {
      // A newer server can send a code that this build has no text for.
      defaultValue: apiError?.problem?.title ?? t('errors.unexpected'),
    });
    const retryAt = apiError?.problem?.retryAt;
    return retryAt
      ? t('app.errorWithRetryTime', {
          message,
          time: formatShortDateTime(retryAt),
        })
      : message;
  };
}
