import { WHITEBOARD_ID } from '@paperless/shared';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { newId } from '../../device/ids';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import type { PageRef } from '../../store/notesSlice';
import type { Side } from '../../store/panes';
import { selectWhiteboardStrokes } from '../../store/selectors';
import { BarButton } from '../../viewer/BarParts';
import { selectStrokes, selectView } from './roomSelectors';
import { useCommand, useSend } from './useCommand';

/** Takes back this device's last stroke on the page, or its last use of the eraser. */
export function UndoButton(at: PageRef): ReactElement {
  const { t } = useTranslation();
  const { notes } = useAttendance();
  const send = useSend();
  const strokeId = useAppSelector(
    (state) =>
      selectStrokes(state, at)
        .filter(({ authorDeviceId }) => authorDeviceId === state.room.deviceId)
        .at(-1)?.id,
  );
  const undo = (): void => {
    if (at.materialId !== WHITEBOARD_ID) notes.undo(at);
    else if (strokeId) void send({ type: 'undo', page: at.page, strokeId });
  };
  const canUndo = strokeId !== undefined || notes.hasErased(at);
  return <BarButton label={t('tools.pen.undo')} icon={Undo2} disabled={!canUndo} onPress={undo} />;
}

/** Adds a whiteboard page, or removes the one that is shown while it is empty. */
export function BoardPageButtons({ side, page }: { side: Side; page: number }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const { views } = useAttendance();
  const { send, busy } = useCommand();
  const isSplit = useAppSelector((state) => selectView(state).split);
  const hasOthers = useAppSelector(({ room }) => room.whiteboard.length > 1);
  const emptyPageId = useAppSelector((state) =>
    selectWhiteboardStrokes(state, page).length === 0
      ? state.room.whiteboard[page - 1]?.id
      : undefined,
  );
  const add = async (): Promise<void> => {
    const pageId = newId();
    await send({ type: 'whiteboardPage', pageId });
    const added = store.getState().room.whiteboard.find(({ id }) => id === pageId);
    if (added) views.jump({ materialId: WHITEBOARD_ID, page: added.index + 1, isStep: true }, side);
  };
  // Disabled and not hidden, or the first stroke could make the bar wrap anew under the pen.
  return (
    <>
      <Button
        look="quiet"
        icon={FilePlus}
        iconOnly={isSplit}
        label={t('tools.addPage')}
        busy={busy}
        onPress={() => void add()}
      />
      <Button
        look="quiet"
        icon={FileMinus}
        iconOnly={isSplit}
        label={t('viewer.removePage')}
        disabled={busy || !hasOthers || !emptyPageId}
        onPress={() =>
          emptyPageId && void send({ type: 'whiteboardPageRemove', pageId: emptyPageId })
        }
      />
    </>
  );
}
