import { splitLine, WHITEBOARD_ID, type RoomCommand } from '@paperless/shared';
import { shallowEqual } from 'react-redux';
import { newId } from '../../device/ids';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector } from '../../hooks/useStore';
import type { PageRef } from '../../store/notesSlice';
import type { PaneState, Side } from '../../store/panes';
import type { Line } from '../../viewer/strokePaths';
import type { Mark, MarkProps } from '../../viewer/types';
import { selectNotePage, selectWriting } from './paneSelectors';
import { selectStrokes } from './roomSelectors';
import { useSend } from './useCommand';
import { useHighlight } from './useHighlight';
import type { Tools } from './useTools';

/** A long line travels in parts, each naming the one before. */
function strokeCommands(page: number, pageId: string | undefined, line: Line): RoomCommand[] {
  const { color, width } = line;
  const parts = splitLine(line.points).map((points) => ({ id: newId(), color, width, points }));
  return parts.map((part, index) => ({
    type: 'stroke',
    page,
    pageId,
    stroke: { ...part, continues: parts[index - 1]?.id },
  }));
}

/** What a pane shows on its page, where the marks go that are drawn there, and the page of its notes. */
export function useMarks(side: Side, shown: PaneState, tools: Tools): [MarkProps, PageRef] {
  const { materialId, page } = shown;
  const { notes, views } = useAttendance();
  const send = useSend();
  const isBoard = materialId === WHITEBOARD_ID;
  // Not from the store's view, which would render the pane ahead of its picture.
  const noted = useAppSelector((state) => selectNotePage(state, shown), shallowEqual);
  const strokes = useAppSelector((state) => selectStrokes(state, noted));
  const pageId = useAppSelector(({ room }) =>
    isBoard ? room.whiteboard[page - 1]?.id : undefined,
  );
  const holdsStill = useAppSelector(selectWriting);
  const highlight = useHighlight();
  const isHighlighted = highlight?.materialId === materialId && highlight.page === page;

  const onMark = (mark: Mark): void => {
    if (mark.kind === 'highlight') {
      void send({
        type: 'highlight',
        highlight: { id: newId(), materialId, page, rect: mark.rect },
      });
    } else if (mark.kind === 'erasure') notes.eraseStrokes(noted, mark.strokeIds);
    else if (!isBoard) notes.addStroke(noted, mark);
    else for (const command of strokeCommands(page, pageId, mark)) void send(command);
  };
  const marks: MarkProps = {
    tool: isBoard ? tools.onBoard(side) : tools.onPaper,
    strokes,
    highlight: isHighlighted ? highlight.rect : undefined,
    holdsStill,
    hasStylus: tools.hasStylus,
    onMark,
    onMarking: (isMarking) => views.setWriting(isMarking),
    onStylus: () => tools.choose({ hasStylus: true }),
  };
  return [marks, noted];
}
