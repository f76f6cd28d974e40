import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { LeaveDialog } from '../../components/LeaveDialog';
import { useAppSelector } from '../../hooks/useStore';
import { selectOpenVote, selectPresents } from '../../store/selectors';
import { AgendaSheet } from './AgendaSheet';
import { AttendeesSheet } from './AttendeesSheet';
import { EndDialog } from './EndDialog';
import { HandOverSheet, OfferDialog } from './HandOverSheets';
import { InviteSheet } from './InviteSheet';
import { NoteIndexSheet, TextNoteSheet } from './NoteSheets';
import { AskSheet, InboxSheet } from './QuestionSheets';
import type { SheetName } from './sheets';
import { StartVoteSheet } from './StartVoteSheet';
import { useRoomNews } from './useRoomNews';
import { VoteSheet } from './VoteSheet';

interface Props {
  sheet: SheetName | null;
  onChange: (sheet: SheetName | null) => void;
}

const PRESENTER_SHEETS: (SheetName | null)[] = ['startVote', 'inbox', 'handOver', 'end'];

/** Shows the one open sheet, and opens the vote's when a vote begins or closes. */
export function RoomSheets({ sheet, onChange }: Props): ReactElement | null {
  const [subject, setSubject] = useState('');
  const [question, setQuestion] = useState('');
  const onClose = useCallback(() => onChange(null), [onChange]);
  const isOffered = useAppSelector(({ room }) => room.offer?.toDeviceId === room.deviceId);
  const lostRole = !useAppSelector(selectPresents) && PRESENTER_SHEETS.includes(sheet);
  const openVoteId = useAppSelector((state) => selectOpenVote(state)?.id);

  useEffect(() => {
    if (lostRole) onClose();
  }, [lostRole, onClose]);
  useEffect(() => {
    if (openVoteId) onChange('vote');
  }, [openVoteId, onChange]);
  useRoomNews(() => onChange('vote'));

  if (isOffered) return <OfferDialog />;
  if (sheet === null) return null;
  const sheets: Record<SheetName, ReactElement> = {
    attendees: <AttendeesSheet onClose={onClose} />,
    invite: <InviteSheet onClose={onClose} />,
    textNote: <TextNoteSheet onClose={onClose} />,
    noteIndex: <NoteIndexSheet onClose={onClose} />,
    agenda: <AgendaSheet onClose={onClose} />,
    startVote: <StartVoteSheet onClose={onClose} draft={subject} onDraftChange={setSubject} />,
    vote: <VoteSheet onClose={onClose} />,
    ask: <AskSheet onClose={onClose} draft={question} onDraftChange={setQuestion} />,
    inbox: <InboxSheet onClose={onClose} />,
    handOver: <HandOverSheet onClose={onClose} />,
    end: <EndDialog onClose={onClose} />,
    leave: <LeaveDialog onCancel={onClose} />,
  };
  return sheets[sheet];
}
