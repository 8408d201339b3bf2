import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysAgo } from '../../utils/formatters';
import { useFormatters } from './useFormatters';

/**
 * Returns a function that translates an error by its `code`. A message can use the error's
 * `details` as placeholders, and `resetTime` for a formatted `details.resetAt`.
 */
export function useErrorMessage() {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatters();

  return useCallback(
    ({ code, details = {} }) => {
      const { resetAt } = details;
      const formatResetTime = countDaysAgo(resetAt) === 0 ? formatTime : formatDateTime;
      const resetTime = resetAt && formatResetTime(resetAt);
      return t([`errors.${code}`, 'errors.unexpected'], { replace: { ...details, resetTime } });
    },
    [t, formatTime, formatDateTime],
  );
}
