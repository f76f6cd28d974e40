import { useCountdown } from '../../hooks/useCountdown';
import { useAppSelector } from '../../hooks/useStore';
import type { RoomState } from '../../store/roomState';

/** The presenter's highlight, for as long as it lasts. */
export function useHighlight(): RoomState['highlight'] {
  const highlight = useAppSelector(({ room }) => room.highlight);
  return useCountdown(highlight?.until) > 0 ? highlight : null;
}
