import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stage } from '../../components/Stage';
import type { Tool } from '../../viewer/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectPresents } from '../../store/selectors';
import { INKS } from './DrawingControls';
import { Panes } from './Panes';
import { RoomHeader } from './RoomHeader';
import { RoomSheets } from './RoomSheets';
import { RoomStrips } from './RoomStrips';
import type { SheetName } from './sheets';
import { ToolRail } from './ToolRail';

export function RoomScreen(): ReactElement {
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [kind, setKind] = useState<Tool['kind']>('move');
  const [color, setColor] = useState(INKS.red);
  const presents = useAppSelector(selectPresents);
  if (kind === 'highlight' && !presents) setKind('move');
  const tool = useMemo<Tool>(() => (kind === 'pen' ? { kind, color } : { kind }), [kind, color]);
  return (
    <Stage overlays={<RoomSheets sheet={sheet} onChange={setSheet} />}>
      <RoomHeader onOpen={setSheet} />
      <View style={styles.body}>
        <ToolRail tool={tool} onToolChange={setKind} onInkChange={setColor} onOpen={setSheet} />
        <View style={styles.documents}>
          <RoomStrips onOpen={setSheet} />
          <Panes tool={tool} />
        </View>
      </View>
    </Stage>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  documents: { flex: 1, minWidth: 0 },
});
