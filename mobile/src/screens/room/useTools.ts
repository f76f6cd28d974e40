import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useStore';
import { sidesOf, type Side } from '../../store/panes';
import { selectPresents, selectShownView } from '../../store/selectors';
import type { Tool } from '../../viewer/types';
import { selectBoardSides, selectLooksAhead } from './paneSelectors';

/** Ink lies on white paper, so it is the same in both themes. */
export const INKS = { red: '#dc2626', blue: '#2563eb', green: '#15803d', black: '#111827' };

export type Nib = 'pen' | 'marker' | 'eraser';

interface Choices {
  inHand: 'nothing' | 'pen' | 'highlight';
  /** Set only by this user's own action, so that a private pen never becomes a shared one. */
  drawsOnBoardIn: Side[];
  nib: Nib;
  color: string;
  hasStylus: boolean;
}

export interface Tools extends Choices {
  onPaper: Tool;
  onBoard: (side: Side) => Tool;
  /** A pen draws on something that is shown. */
  hasPen: boolean;
  hasPrivatePen: boolean;
  choose: (choices: Partial<Choices>) => void;
  togglePen: () => void;
  toggleHighlight: () => void;
}

const AT_FIRST: Choices = {
  inHand: 'nothing',
  drawsOnBoardIn: [],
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

  // A view of one's own changes only by one's own action, unless the last paper is withdrawn.
  const movesItself = useAppSelector(
    ({ room }) => (room.lookAhead ?? room.own) !== null && room.meeting?.materials.length !== 0,
  );
  const boards = useAppSelector(selectBoardSides, shallowEqual);
  const showsPaper = useAppSelector(
    (state) => sidesOf(selectShownView(state).view).length > selectBoardSides(state).length,
  );
  const [boardsBefore, setBoardsBefore] = useState(boards);
  if (!shallowEqual(boards, boardsBefore)) {
    setBoardsBefore(boards);
    const draws = (side: Side): boolean =>
      boardsBefore.includes(side) ? choices.drawsOnBoardIn.includes(side) : movesItself;
    choose({ drawsOnBoardIn: boards.filter(draws) });
  }

  return useMemo(() => {
    const { inHand, drawsOnBoardIn, nib, color } = choices;
    const pen: Tool = { kind: 'pen', color };
    const otherwise: Tool = { kind: inHand === 'highlight' ? 'highlight' : 'move' };
    const hasPrivatePen = inHand === 'pen' && showsPaper;
    const hasPen = hasPrivatePen || drawsOnBoardIn.length > 0;
    const privateTool: Tool = nib === 'pen' ? pen : { kind: nib };
    return {
      ...choices,
      onPaper: inHand === 'pen' ? privateTool : otherwise,
      onBoard: (side) => (drawsOnBoardIn.includes(side) ? pen : otherwise),
      hasPen,
      hasPrivatePen,
      choose,
      togglePen: () =>
        choose({ inHand: hasPen ? 'nothing' : 'pen', drawsOnBoardIn: hasPen ? [] : boards }),
      toggleHighlight: () =>
        choose({ inHand: inHand === 'highlight' ? 'nothing' : 'highlight', drawsOnBoardIn: [] }),
    };
  }, [choices, choose, boards, showsPaper]);
}
