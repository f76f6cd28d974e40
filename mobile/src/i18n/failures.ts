import { LIMITS, MEBIBYTE } from '@paperless/shared';
import { Failure } from '../api/failure';
import { i18n } from './index';

/** By code, so that the server's English never reaches a German or Japanese screen. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Failure)) return i18n.t('failures.unexpected');
  const { limit = 0 } = error.details;
  return i18n.t(`failures.${error.code}`, { ...LIMITS, limit, megabytes: limit / MEBIBYTE });
}
