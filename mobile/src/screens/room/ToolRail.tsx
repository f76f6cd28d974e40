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
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Vote from 'lucide-react-native/icons/vote';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notify } from '../../components/notify';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { pageKey } from '../../store/notesSlice';
import { selectOpenVote, selectPresents } from '../../store/selectors';
import { LookAheadButton } from './LookAheadButton';
import { selectLooksAhead } from './paneSelectors';
import { PapersButton } from './papers/PapersButton';
import { Rail, RailGroup } from './Rail';
import { RailButton } from './RailButton';
import { selectDocuments, selectHosts, selectShownPages, selectView } from './roomSelectors';
import type { OpensSheets } from './sheets';
import { useSend } from './useCommand';
import type { Tools } from './useTools';

const MOST_NAMES = 4;

interface Props extends OpensSheets {
  tools: Tools;
}

function SplitButton(): ReactElement {
  const { t } = useTranslation();
  const { views } = useAttendance();
  const store = useAppStore();
  const isSplit = useAppSelector((state) => selectView(state).split);
  // The first split shows the next page, or the next material after a last page.
  const toggle = (): void => {
    const { materialId, page, rightMaterialId } = selectView(store.getState());
    if (isSplit || rightMaterialId) return views.arrange({ split: !isSplit });
    const documents = selectDocuments(store.getState());
    const index = documents.findIndex(({ id }) => id === materialId);
    const next = documents[(index + 1) % documents.length];
    const right =
      page < (documents[index]?.pageCount ?? 1)
        ? { materialId, page: page + 1 }
        : { materialId: next?.id ?? materialId };
    views.arrange({ split: true, right });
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

function ForceSyncButton(): ReactElement {
  const { t } = useTranslation();
  const send = useSend();
  const store = useAppStore();
  const forceSync = async (): Promise<void> => {
    if (!(await send({ type: 'forceSync' }))) return;
    const offline = store.getState().room.attendees.filter(({ online }) => !online);
    if (offline.length === 0) return notify(t('room.forced'), 'success');
    const named = offline.slice(0, MOST_NAMES).map(({ displayName }) => displayName);
    const others = offline.length - named.length;
    const names = [...named, ...(others > 0 ? [`+${others}`] : [])].join(t('viewer.listComma'));
    notify(t('viewer.forcedBut', { names }));
  };
  return (
    <RailButton label={t('room.forceSync')} icon={RefreshCw} onPress={() => void forceSync()} />
  );
}

function PresenterTools({ tools, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const looksAhead = useAppSelector(selectLooksAhead);
  const isVoting = useAppSelector((state) => selectOpenVote(state) !== undefined);
  const unanswered = useAppSelector(
    ({ room }) => room.questions.filter(({ state }) => state === 'new').length,
  );
  return (
    <>
      <RailButton
        label={t('room.highlight')}
        icon={SquareDashed}
        on={tools.inHand === 'highlight'}
        onPress={() => {
          if (looksAhead) notify(t('viewer.lookAhead.cannotPoint'));
          else tools.toggleHighlight();
        }}
      />
      <LookAheadButton />
      <ForceSyncButton />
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
  const { tools, onOpen } = props;
  const { t } = useTranslation();
  const send = useSend();
  const presents = useAppSelector(selectPresents);
  const hosts = useAppSelector(selectHosts);
  const ways = (
    <>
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
    </>
  );
  // The key has the rail measured afresh for the other role's tools.
  return (
    <Rail key={String(presents)} foot={ways}>
      <RailGroup>
        <RailButton
          label={t('tools.pen.title')}
          icon={PenLine}
          on={tools.hasPen}
          onPress={tools.togglePen}
        />
        <TextNoteButton onOpen={onOpen} />
        <RailButton
          label={t('tools.noteIndex.title')}
          icon={NotebookTabs}
          onPress={() => onOpen('noteIndex')}
        />
        <RailButton label={t('find.title')} icon={Search} onPress={() => onOpen('find')} />
        <SplitButton />
        <RailButton
          label={t('tools.agenda.title')}
          icon={ListChecks}
          onPress={() => onOpen('agenda')}
        />
        {hosts && (
          <RailButton
            label={t('clerk.minutes.title')}
            icon={ScrollText}
            onPress={() => onOpen('minutes')}
          />
        )}
        <PapersButton onOpen={onOpen} />
      </RailGroup>
      <RailGroup divided>
        {presents ? (
          <PresenterTools {...props} />
        ) : (
          <RailButton
            label={t('tools.questions.title')}
            icon={MessageCircleQuestionMark}
            onPress={() => onOpen('ask')}
          />
        )}
      </RailGroup>
    </Rail>
  );
});
