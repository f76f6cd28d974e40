import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useStore';
import { selectPresents } from '../../store/selectors';
import type { Tool } from '../../viewer/types';
import { selectLooksAhead, selectSurfaces } from './paneSelectors';

/** Ink lies on white paper, so it is the same in both themes. */
export const INKS = { red: '#dc2626', blue: '#2563eb', green: '#15803d', black: '#111827' };

export type Nib = 'pen' | 'marker' | 'eraser';

interface Choices {
  inHand: 'nothing' | 'pen' | 'highlight';
  /** Set only by this user's own action, so that a private pen never becomes a shared one. */
  drawsOnBoard: boolean;
  nib: Nib;
  color: string;
  hasStylus: boolean;
}

export interface Tools extends Choices {
  onPaper: Tool;
  onBoard: Tool;
  /** A pen draws on something that is shown. */
  hasPen: boolean;
  hasPrivatePen: boolean;
  choose: (choices: Partial<Choices>) => void;
  togglePen: () => void;
  toggleHighlight: () => void;
}

const AT_FIRST: Choices = {
  inHand: 'nothing',
  drawsOnBoard: false,
  nib: 'pen',
  color: INKS.red,
  hasStylus: false,
};

export function useTools(): Tools {
  const [choices, setChoices] = useState(AT_FIRST);
  const choose: Tools['choose'] = useMemo(
    () => (changed) => setChoices((old) => ({ ...old, ...changed })),
    [],
  );
  const mayPoint = useAppSelector((state) => selectPresents(state) && !selectLooksAhead(state));
  if (choices.inHand === 'highlight' && !mayPoint) choose({ inHand: 'nothing' });

  // A view of one's own changes only by one's own action.
  const ownsView = useAppSelector(({ room }) => (room.lookAhead ?? room.own) !== null);
  const { boards, papers } = useAppSelector(selectSurfaces, shallowEqual);
  const [boardsBefore, setBoardsBefore] = useState(boards);
  if (boards !== boardsBefore) {
    setBoardsBefore(boards);
    if (boards === 0) choose({ drawsOnBoard: false });
    else if (boards > boardsBefore && ownsView) choose({ drawsOnBoard: true });
  }

  return useMemo(() => {
    const { inHand, drawsOnBoard, nib, color } = choices;
    const pen: Tool = { kind: 'pen', color };
    const otherwise: Tool = { kind: inHand === 'highlight' ? 'highlight' : 'move' };
    const hasPrivatePen = inHand === 'pen' && papers > 0;
    const hasPen = hasPrivatePen || drawsOnBoard;
    const privateTool: Tool = nib === 'pen' ? pen : { kind: nib };
    return {
      ...choices,
      onPaper: inHand === 'pen' ? privateTool : otherwise,
      onBoard: drawsOnBoard ? pen : otherwise,
      hasPen,
      hasPrivatePen,
      choose,
      togglePen: () =>
        choose({ inHand: hasPen ? 'nothing' : 'pen', drawsOnBoard: !hasPen && boards > 0 }),
      toggleHighlight: () =>
        choose({ inHand: inHand === 'highlight' ? 'nothing' : 'highlight', drawsOnBoard: false }),
    };
  }, [choices, choose, boards, papers]);
}
