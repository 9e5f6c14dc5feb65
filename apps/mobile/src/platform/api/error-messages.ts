import { getLanguage, i18n } from '../i18n/instance';
import { ApiError } from './api-error';
import { commonErrorStrings, type ErrorStrings } from './error-strings';

const NAMESPACE = 'errors';

export function registerErrorStrings(strings: ErrorStrings<object>) {
  i18n.addResourceBundle('ko', NAMESPACE, strings.ko);
  i18n.addResourceBundle('en', NAMESPACE, strings.en);
}

registerErrorStrings(commonErrorStrings);

/** The sentence to show the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const t = i18n.getFixedT(getLanguage(), NAMESPACE);
  if (!(error instanceof ApiError)) return t('internalError');
  // A newer server can send a code that this version of the app does not know.
  return t([error.code, 'internalError'], { replace: error.details });
}
