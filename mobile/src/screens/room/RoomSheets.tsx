import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { LeaveDialog } from '../../components/LeaveDialog';
import { notify } from '../../components/notify';
import { useAppSelector } from '../../hooks/useStore';
import { announce } from '../../platform/access/announce';
import { selectOpenVote, selectPresents } from '../../store/selectors';
import { InviteSheet } from '../join/InviteSheet';
import { AgendaSheet } from './AgendaSheet';
import { AttendeesSheet } from './AttendeesSheet';
import { EndDialog } from './EndDialog';
import { FindSheet } from './find/FindSheet';
import { OpenedSheet } from './find/OpenedSheet';
import { HandOverSheet, OfferDialog } from './HandOverSheets';
import { MinutesSheet } from './MinutesSheet';
import { NoteIndexSheet } from './NoteIndexSheet';
import { selectWriting } from './paneSelectors';
import { PapersSheet } from './papers/PapersSheet';
import { TabsSheet } from './papers/TabsSheet';
import { usePaperNews } from './papers/usePaperNews';
import { AskSheet, InboxSheet } from './QuestionSheets';
import { SealSheet } from './Seal';
import type { SheetName } from './sheets';
import { StartVoteSheet } from './StartVoteSheet';
import { useRoomNews } from './useRoomNews';
import { VoteSheet } from './VoteSheet';

interface Props {
  sheet: SheetName | null;
  onChange: (sheet: SheetName | null) => void;
}

const PRESENTER_SHEETS: (SheetName | null)[] = ['startVote', 'inbox', 'handOver', 'end'];
const VOTE_SHEETS: (SheetName | null)[] = ['startVote', 'vote'];
/** A vote waits for these, or the finger on its way to a key or an answer would cast a ballot. */
const UNINTERRUPTED: (SheetName | null)[] = [
  'textNote',
  'minutes',
  'find',
  'ask',
  'papers',
  'end',
  'leave',
];

/** Shows the one open sheet, and opens the vote's when a vote begins or closes. */
export function RoomSheets({ sheet, onChange }: Props): ReactElement | null {
  const [subject, setSubject] = useState('');
  const [question, setQuestion] = useState('');
  const [voteWaits, setVoteWaits] = useState(false);
  const isBusy = useAppSelector(selectWriting) || UNINTERRUPTED.includes(sheet);
  const isOffered = useAppSelector(({ room }) => room.offer?.toDeviceId === room.deviceId);
  const presents = useAppSelector(selectPresents);
  const lostRole = !presents && PRESENTER_SHEETS.includes(sheet);
  const openVoteId = useAppSelector((state) => selectOpenVote(state)?.id);

  const onClose = (): void => onChange(null);
  const showVote = (): void => {
    setVoteWaits(isBusy);
    if (!isBusy) onChange(presents && VOTE_SHEETS.includes(sheet) ? 'vote' : 'voteNews');
  };
  const onRoleLost = useEffectEvent(onClose);
  const onVoteFound = useEffectEvent(showVote);
  useEffect(() => void (lostRole && onRoleLost()), [lostRole]);
  // Also for a vote that was open before this device came, which is no news.
  useEffect(() => void (openVoteId && onVoteFound()), [openVoteId]);
  useEffect(() => void (voteWaits && !isBusy && onVoteFound()), [voteWaits, isBusy]);
  usePaperNews();
  useRoomNews(
    (news) => {
      (isBusy ? notify : announce)(news);
      showVote();
    },
    () => {
      setVoteWaits(false);
      if (sheet === 'vote' || sheet === 'voteNews') onChange(null);
    },
  );

  if (isOffered) return <OfferDialog />;
  // The text note lies beside the page, and not over it.
  if (sheet === null || sheet === 'textNote') return <OpenedSheet />;
  const sheets: Record<typeof sheet, ReactElement> = {
    attendees: <AttendeesSheet onClose={onClose} />,
    invite: <InviteSheet onClose={onClose} />,
    seal: <SealSheet onClose={onClose} />,
    noteIndex: <NoteIndexSheet onClose={onClose} />,
    find: <FindSheet onClose={onClose} />,
    agenda: <AgendaSheet onClose={onClose} />,
    minutes: <MinutesSheet onClose={onClose} />,
    papers: <PapersSheet onClose={onClose} />,
    leftTabs: <TabsSheet side="left" onClose={onClose} />,
    rightTabs: <TabsSheet side="right" onClose={onClose} />,
    startVote: <StartVoteSheet onClose={onClose} typed={subject} onTyped={setSubject} />,
    vote: <VoteSheet onClose={onClose} unbidden={false} />,
    voteNews: <VoteSheet onClose={onClose} unbidden />,
    ask: <AskSheet onClose={onClose} typed={question} onTyped={setQuestion} />,
    inbox: <InboxSheet onClose={onClose} />,
    handOver: <HandOverSheet onClose={onClose} />,
    end: <EndDialog onClose={onClose} />,
    leave: <LeaveDialog onCancel={onClose} />,
  };
  return sheets[sheet];
}
