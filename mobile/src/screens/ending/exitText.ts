import { i18n } from '../../i18n';
import type { Exit } from '../../store/selectors';

/** A meeting goes on without a participant who leaves or is removed, but not without its host. */
export function exitTitle({ cause, hosts }: Exit): string {
  if (cause === 'removed') return i18n.t('ending.title.removed');
  return i18n.t(cause === 'left' && !hosts ? 'ending.title.left' : 'ending.title.ended');
}
