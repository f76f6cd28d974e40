import { LIMITS } from '@paperless/shared';
import { failureCode } from '../api/failure';
import { i18n } from './index';

/** By code, so that the server's English never reaches a German or Japanese screen. */
export function describeFailure(error: unknown): string {
  return i18n.t(`failures.${failureCode(error) ?? 'unexpected'}`, { ...LIMITS });
}
