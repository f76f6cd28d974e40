import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Later } from '../../components/Later';
import { useWindowShape } from '../../hooks/useWindowShape';
import { SPACE, useColors } from '../../theme';
import { useRailButtonWidth } from './RailButton';
import { ToolStrip } from './ToolStrip';

/** A column's width, in buttons. The rest is for its margins and a scroll bar. */
const ONE_COLUMN = 7 / 6;
/** Two columns may take this share of the window. */
const MOST_SHARE = 0.28;

export function RailGroup(props: { divided?: boolean; children: ReactNode }): ReactNode {
  const { border } = useColors();
  if (useWindowShape() === 'narrow') return props.children;
  return (
    <View style={[styles.group, props.divided && styles.divided, { borderColor: border }]}>
      {props.children}
    </View>
  );
}

interface Props {
  children: ReactNode;
  /** Stays in view if the rest has to scroll. */
  foot: ReactNode;
}

/** One column of tools, or two where one would hide some below the window's edge. */
function Columns({ children, foot, buttonWidth }: Props & { buttonWidth: number }): ReactElement {
  const { t } = useTranslation();
  const { card, border } = useColors();
  const [heights, setHeights] = useState({ rail: Infinity, tools: 0, foot: 0 });
  const note = (name: keyof typeof heights, height: number): void =>
    setHeights((old) => ({ ...old, [name]: height }));
  const oneColumn = Math.round(ONE_COLUMN * buttonWidth);
  const twoColumns = 2 * (buttonWidth + SPACE.xs + 1);
  const { width } = useWindowDimensions();
  const hasRoom = useWindowShape() === 'tablet' && twoColumns <= MOST_SHARE * width;
  const isDouble = hasRoom && heights.tools + heights.foot > heights.rail + 1;
  return (
    <View
      role="toolbar"
      aria-label={t('room.tools')}
      onLayout={({ nativeEvent }) =>
        Keyboard.isVisible() || note('rail', nativeEvent.layout.height)
      }
      style={[
        styles.rail,
        { width: isDouble ? twoColumns : oneColumn, backgroundColor: card, borderColor: border },
      ]}
    >
      <Later>
        <ScrollView onContentSizeChange={(_width, height) => isDouble || note('tools', height)}>
          {children}
        </ScrollView>
        <View onLayout={({ nativeEvent }) => isDouble || note('foot', nativeEvent.layout.height)}>
          <RailGroup divided>{foot}</RailGroup>
        </View>
      </Later>
    </View>
  );
}

export function Rail({ children, foot }: Props): ReactElement {
  const buttonWidth = useRailButtonWidth();
  return buttonWidth ? (
    <Columns buttonWidth={buttonWidth} foot={foot}>
      {children}
    </Columns>
  ) : (
    <ToolStrip>
      {children}
      {foot}
    </ToolStrip>
  );
}

const styles = StyleSheet.create({
  rail: { borderEndWidth: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.xs },
  divided: { borderTopWidth: 1 },
});
