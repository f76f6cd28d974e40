export type SheetName =
  | 'attendees'
  | 'invite'
  | 'seal'
  | 'textNote'
  | 'noteIndex'
  | 'find'
  | 'agenda'
  | 'minutes'
  | 'papers'
  | 'leftTabs'
  | 'rightTabs'
  | 'startVote'
  | 'vote'
  | 'voteNews'
  | 'ask'
  | 'inbox'
  | 'handOver'
  | 'end'
  | 'leave';

export interface OpensSheets {
  onOpen: (sheet: SheetName) => void;
}

export interface SheetProps {
  onClose: () => void;
}

/** Typed text, kept outside its sheet so that closing the sheet does not lose it. */
export interface TypingProps {
  typed: string;
  onTyped: (text: string) => void;
}
