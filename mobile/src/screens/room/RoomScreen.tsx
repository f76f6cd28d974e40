import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stage } from '../../components/Stage';
import { useWindowShape } from '../../hooks/useWindowShape';
import { Panes } from './Panes';
import { RoomHeader } from './RoomHeader';
import { RoomSheets } from './RoomSheets';
import { RoomStrips } from './RoomStrips';
import type { SheetName } from './sheets';
import { StillWhileWriting } from './StillWhileWriting';
import { TextNotePanel } from './TextNotePanel';
import { ToolRail } from './ToolRail';
import { useTools } from './useTools';

export function RoomScreen(): ReactElement {
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [isBare, setBare] = useState(false);
  const tools = useTools();
  const isNarrow = useWindowShape() === 'narrow';
  const rail = !isBare && <ToolRail tools={tools} onOpen={setSheet} />;
  return (
    <Stage overlays={<RoomSheets sheet={sheet} onChange={setSheet} />}>
      <StillWhileWriting>{!isBare && <RoomHeader onOpen={setSheet} />}</StillWhileWriting>
      <View style={[styles.body, !isNarrow && styles.sideBySide]}>
        {!isNarrow && rail}
        <View style={styles.documents}>
          <StillWhileWriting>
            <RoomStrips onOpen={setSheet} />
          </StillWhileWriting>
          <Panes tools={tools} onOpen={setSheet} isBare={isBare} onBareChange={setBare} />
        </View>
        {sheet === 'textNote' && <TextNotePanel onClose={() => setSheet(null)} />}
        {isNarrow && sheet !== 'textNote' && rail}
      </View>
    </Stage>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  documents: { flex: 1, minWidth: 0 },
});
