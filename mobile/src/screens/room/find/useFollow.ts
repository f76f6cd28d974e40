import { clamp } from '@paperless/shared';
import { useTranslation } from 'react-i18next';
import { notify } from '../../../components/notify';
import { useAttendance } from '../../../hooks/useMeetings';
import { useAppStore } from '../../../hooks/useStore';
import type { Target } from '../../../device/pdf/content';
import { findChanged } from '../../../store/findSlice';
import type { Side } from '../../../store/panes';
import type { ViewerDocument } from '../../../viewer/types';

/** Follows a link or a bookmark of this paper. A web address is only shown. */
export function useFollow({ id, uri = '' }: ViewerDocument, side?: Side): (to: Target) => void {
  const { t } = useTranslation();
  const { views } = useAttendance();
  const store = useAppStore();
  return (target) => {
    if (target.kind === 'missing') return notify(t('find.link.missing'));
    if (target.kind === 'web')
      return void store.dispatch(findChanged({ opened: { uri, ...target } }));
    const [x, y] = target.point ?? [0, 0];
    const rect = target.point && { x: clamp(x, 0, 1), y: clamp(y, 0, 1), w: 0, h: 0 };
    views.jump({ materialId: id, page: target.page, rect }, side);
  };
}
