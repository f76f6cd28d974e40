import { WHITEBOARD_ID } from '@paperless/shared';
import type { MarkProps, Tool } from '../../viewer/types';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector } from '../../hooks/useStore';
import { newId } from '../../device/ids';
import type { PageRef } from '../../store/notesSlice';
import { selectStrokes } from './roomSelectors';
import { useSend } from './useCommand';
import { useHighlight } from './useHighlight';

/** What a pane shows on its page, and where the marks go that are drawn there. */
export function useMarks(at: PageRef, tool: Tool): MarkProps {
  const { notes } = useAttendance();
  const send = useSend();
  const strokes = useAppSelector((state) => selectStrokes(state, at));
  const highlight = useHighlight();
  const isHighlighted = highlight?.materialId === at.materialId && highlight.page === at.page;
  return {
    tool,
    strokes,
    highlight: isHighlighted ? highlight.rect : undefined,
    onStroke: ({ materialId, page, ...stroke }) => {
      if (materialId !== WHITEBOARD_ID) return notes.addStroke({ materialId, page }, stroke);
      void send({ type: 'stroke', page, stroke: { id: newId(), ...stroke } });
    },
    onHighlight: (drawn) => void send({ type: 'highlight', highlight: { id: newId(), ...drawn } }),
  };
}
