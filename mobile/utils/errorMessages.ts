import { RequestFailure } from '@jaras/api-client';

import { t } from '@/services/i18n';

/** Returns the translated message for any thrown value. */
export function describeError(error: unknown): string {
  const genericMessage = t('errors.internal_error');
  if (!(error instanceof RequestFailure)) {
    return genericMessage;
  }
  // A newer server can send a code that this version of the app does not know.
  return t(`errors.${error.code}`, { defaultValue: genericMessage, limit: error.details.limit });
}
