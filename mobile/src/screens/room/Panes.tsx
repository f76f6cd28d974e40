import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useAppSelector } from '../../hooks/useStore';
import { useWindowShape } from '../../hooks/useWindowShape';
import type { Side } from '../../store/panes';
import { SPACE, useColors } from '../../theme';
import { PaneTabs } from './MaterialTabs';
import { PaperPane } from './PaperPane';
import { PenPalette } from './PenPalette';
import { selectView } from './roomSelectors';
import type { OpensSheets } from './sheets';
import type { Tools } from './useTools';

interface Props extends OpensSheets {
  tools: Tools;
  /** Nothing but the pages is shown. */
  isBare: boolean;
  onBareChange: (isBare: boolean) => void;
}

export function Panes({ tools, isBare, onBareChange, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { card, border } = useColors();
  const isSplit = useAppSelector((state) => selectView(state).split);
  const [barHeights, setBarHeights] = useState({ left: 0, right: 0 });
  const isStacked = useWindowShape() === 'narrow';
  const sides: Side[] = isSplit ? ['left', 'right'] : ['left'];
  const bareButton = (
    <Button
      look={isBare ? 'secondary' : 'plain'}
      iconOnly={!isBare}
      icon={isBare ? Minimize : Maximize}
      label={t(isBare ? 'viewer.showTools' : 'viewer.hideTools')}
      onPress={() => onBareChange(!isBare)}
    />
  );
  return (
    <View style={[styles.panes, !isStacked && styles.sideBySide]}>
      {sides.map((side) => (
        <View
          key={side}
          style={[
            styles.pane,
            side === 'right' && (isStacked ? styles.lower : styles.right),
            { borderColor: border },
          ]}
        >
          {isSplit && !isBare && (
            <View style={[styles.tabs, { backgroundColor: card, borderColor: border }]}>
              <PaneTabs side={side} onOpen={onOpen} />
            </View>
          )}
          <PaperPane
            side={side}
            tools={tools}
            hidesBar={isBare}
            barHeight={isSplit ? Math.max(barHeights.left, barHeights.right) : undefined}
            onBarHeight={(needed) => setBarHeights((old) => ({ ...old, [side]: needed }))}
            barExtras={side === sides.at(-1) && bareButton}
            floating={side === sides.at(-1) && isBare && bareButton}
          />
        </View>
      ))}
      {tools.hasPen && <PenPalette tools={tools} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  lower: { borderTopWidth: 2 },
  pane: { flex: 1, minWidth: 0 },
  right: { borderStartWidth: 2 },
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
  },
});
