import { WHITEBOARD_ID } from '@paperless/shared';
import Check from 'lucide-react-native/icons/check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Touchable } from '../../components/Touchable';
import { BarButton } from '../../viewer/BarParts';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { newId } from '../../device/ids';
import type { PageRef } from '../../store/notesSlice';
import { ICON, RADIUS, SPACE, TARGET, useColors } from '../../theme';
import { selectStrokes, selectView } from './roomSelectors';
import { useCommand, useSend } from './useCommand';

/** Ink lies on white paper, so it is the same in both themes. */
export const INKS = { red: '#dc2626', blue: '#2563eb', green: '#15803d', black: '#111827' };
const INK_NAMES = Object.keys(INKS) as (keyof typeof INKS)[];

interface InkProps {
  color: string;
  onChange: (color: string) => void;
}

export function InkChoice({ color, onChange }: InkProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={t('tools.pen.color')} style={styles.inks}>
      {INK_NAMES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`tools.pen.${name}`)}
          aria-checked={INKS[name] === color}
          onPress={() => onChange(INKS[name])}
          style={styles.ink}
        >
          <View
            style={[
              styles.swatch,
              { backgroundColor: INKS[name], borderColor: colors.fieldBorder },
            ]}
          >
            {INKS[name] === color && <Check size={ICON.small} color={colors.paper} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** Takes back this device's last stroke on the page. */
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
    if (at.materialId !== WHITEBOARD_ID) notes.undoStroke(at);
    else if (strokeId) void send({ type: 'undo', page: at.page, strokeId });
  };
  return <BarButton label={t('tools.pen.undo')} icon={Undo2} disabled={!strokeId} onPress={undo} />;
}

export function AddPageButton({ onAdded }: { onAdded: (page: number) => void }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const isSplit = useAppSelector((state) => selectView(state).split);
  const { send, busy } = useCommand();
  const add = async (): Promise<void> => {
    const pageId = newId();
    await send({ type: 'whiteboardPage', pageId });
    const added = store.getState().room.whiteboard.find(({ id }) => id === pageId);
    if (added) onAdded(added.index + 1);
  };
  return (
    <Button
      look="quiet"
      icon={FilePlus}
      iconOnly={isSplit}
      label={t('tools.addPage')}
      busy={busy}
      onPress={() => void add()}
    />
  );
}

const styles = StyleSheet.create({
  inks: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'center', width: 2 * TARGET },
  ink: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  swatch: {
    width: SPACE.xl + SPACE.xs,
    height: SPACE.xl + SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
