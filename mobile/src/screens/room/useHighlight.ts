import { useEffect, useState } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import type { RoomState } from '../../store/roomState';

/** The presenter's highlight, for as long as it lasts. */
export function useHighlight(): RoomState['highlight'] {
  const highlight = useAppSelector(({ room }) => room.highlight);
  const [lapsed, setLapsed] = useState<RoomState['highlight']>(null);
  useEffect(() => {
    if (!highlight) return;
    const timer = setTimeout(() => setLapsed(highlight), highlight.until - performance.now());
    return () => clearTimeout(timer);
  }, [highlight]);
  return highlight === lapsed ? null : highlight;
}
