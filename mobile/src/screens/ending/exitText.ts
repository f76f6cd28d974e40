import { i18n } from '../../i18n';
import type { Exit } from '../../store/selectors';

/** A meeting goes on without a participant who leaves or is removed, but not without its host. */
export function exitTitle({ cause, hosts, obstacle }: Exit): string {
  if (cause === 'removed' || cause === 'freed') return i18n.t('ending.title.removed');
  return i18n.t(
    cause === 'left' && (!hosts || obstacle) ? 'ending.title.left' : 'ending.title.ended',
  );
}

/** What has not happened yet, because the server has not heard of the Leave. */
export function obstacleText({ hosts, obstacle }: Exit): string | undefined {
  const role = hosts ? 'host' : 'guest';
  return obstacle && i18n.t(`offline.leave.${obstacle === 'lost' ? obstacle : role}`);
}
