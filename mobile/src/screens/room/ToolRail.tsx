import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import NotebookTabs from 'lucide-react-native/icons/notebook-tabs';
import PenLine from 'lucide-react-native/icons/pen-line';
import Presentation from 'lucide-react-native/icons/presentation';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Vote from 'lucide-react-native/icons/vote';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Later } from '../../components/Later';
import { notify } from '../../components/notify';
import type { Tool } from '../../viewer/types';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { useTextScale } from '../../platform/access/textScale';
import { pageKey } from '../../store/notesSlice';
import { selectOpenVote, selectPresents } from '../../store/selectors';
import { SPACE, useColors } from '../../theme';
import { InkChoice } from './DrawingControls';
import { RailButton } from './RailButton';
import { selectDocuments, selectHosts, selectShownPages, selectView } from './roomSelectors';
import type { OpensSheets } from './sheets';
import { useSend } from './useCommand';

const RAIL_WIDTH = 112;
const MAX_RAIL_SCALE = 1.6;

interface Props extends OpensSheets {
  tool: Tool;
  onToolChange: (kind: Tool['kind']) => void;
  onInkChange: (color: string) => void;
}

function SplitButton(): ReactElement {
  const { t } = useTranslation();
  const attendance = useAttendance();
  const store = useAppStore();
  const isSplit = useAppSelector((state) => selectView(state).split);
  // The first split shows the next page, or the next material after a last page.
  const toggle = (): void => {
    const { materialId, page, rightMaterialId } = selectView(store.getState());
    if (isSplit || rightMaterialId) return attendance.changeView({ split: !isSplit });
    const documents = selectDocuments(store.getState());
    const index = documents.findIndex(({ id }) => id === materialId);
    const next = documents[(index + 1) % documents.length];
    attendance.changeView(
      page < (documents[index]?.pageCount ?? 1)
        ? { split: true, rightMaterialId: materialId, rightPage: page + 1 }
        : { split: true, rightMaterialId: next?.id ?? materialId, rightPage: 1 },
    );
  };
  return <RailButton label={t('room.split')} icon={Columns2} on={isSplit} onPress={toggle} />;
}

function TextNoteButton({ onOpen }: OpensSheets): ReactElement {
  const { t } = useTranslation();
  const written = useAppSelector(
    (state) => selectShownPages(state).filter((at) => state.notes.byPage[pageKey(at)]?.text).length,
  );
  return (
    <RailButton
      label={t('tools.textNote.title')}
      icon={StickyNote}
      count={written}
      onPress={() => onOpen('textNote')}
    />
  );
}

function PresenterTools({ tool, onToolChange, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const send = useSend();
  const isVoting = useAppSelector((state) => selectOpenVote(state) !== undefined);
  const unanswered = useAppSelector(
    ({ room }) => room.questions.filter(({ state }) => state === 'new').length,
  );
  const forceSync = async (): Promise<void> => {
    if (await send({ type: 'forceSync' })) notify(t('room.forced'), 'success');
  };
  return (
    <>
      <RailButton
        label={t('room.highlight')}
        icon={SquareDashed}
        on={tool.kind === 'highlight'}
        onPress={() => onToolChange(tool.kind === 'highlight' ? 'move' : 'highlight')}
      />
      <RailButton label={t('room.forceSync')} icon={RefreshCw} onPress={() => void forceSync()} />
      <RailButton
        label={t('tools.vote.start')}
        icon={Vote}
        onPress={() => onOpen(isVoting ? 'vote' : 'startVote')}
      />
      <RailButton
        testID="questions-inbox"
        label={t('tools.questions.inbox')}
        icon={Inbox}
        count={unanswered}
        accessibilityValue={{ text: t('tools.questions.newCount', { number: unanswered }) }}
        onPress={() => onOpen('inbox')}
      />
      <RailButton
        label={t('tools.handOver.title')}
        icon={ArrowRightLeft}
        onPress={() => onOpen('handOver')}
      />
    </>
  );
}

export const ToolRail = memo(function ToolRail(props: Props): ReactElement {
  const { tool, onToolChange, onInkChange, onOpen } = props;
  const { t } = useTranslation();
  const send = useSend();
  const colors = useColors();
  const width = RAIL_WIDTH * Math.min(useTextScale(), MAX_RAIL_SCALE);
  const presents = useAppSelector(selectPresents);
  const hosts = useAppSelector(selectHosts);
  const divided = [styles.group, styles.divided, { borderColor: colors.border }];
  return (
    <View
      role="toolbar"
      aria-label={t('room.tools')}
      style={[styles.rail, { width, backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Later>
        <ScrollView>
          <View style={styles.group}>
            <RailButton
              label={t('tools.pen.title')}
              icon={PenLine}
              on={tool.kind === 'pen'}
              onPress={() => onToolChange(tool.kind === 'pen' ? 'move' : 'pen')}
            />
            {tool.kind === 'pen' && <InkChoice color={tool.color} onChange={onInkChange} />}
            <TextNoteButton onOpen={onOpen} />
            <RailButton
              label={t('tools.noteIndex.title')}
              icon={NotebookTabs}
              onPress={() => onOpen('noteIndex')}
            />
            <SplitButton />
            <RailButton
              label={t('tools.agenda.title')}
              icon={ListChecks}
              onPress={() => onOpen('agenda')}
            />
          </View>
          <View style={divided}>
            {presents ? (
              <PresenterTools {...props} />
            ) : (
              <RailButton
                label={t('tools.questions.title')}
                icon={MessageCircleQuestionMark}
                onPress={() => onOpen('ask')}
              />
            )}
          </View>
        </ScrollView>
        <View style={divided}>
          {hosts && !presents && (
            <RailButton
              label={t('tools.handOver.takeBack')}
              icon={Presentation}
              onPress={() => void send({ type: 'takeBack' })}
            />
          )}
          {!(presents && hosts) && (
            <RailButton label={t('common.leave')} icon={LogOut} onPress={() => onOpen('leave')} />
          )}
          {presents && (
            <RailButton
              testID="end-meeting"
              label={t('room.end.action')}
              icon={CircleStop}
              danger
              onPress={() => onOpen('end')}
            />
          )}
        </View>
      </Later>
    </View>
  );
});

const styles = StyleSheet.create({
  rail: { borderEndWidth: 1 },
  group: { padding: SPACE.xs },
  divided: { borderTopWidth: 1 },
});
