import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { ICON, RADIUS, SPACE, useColors } from '../../theme';
import { RailButton } from './RailButton';
import { INKS, type Nib, type Tools } from './useTools';

const INK_NAMES = Object.keys(INKS) as (keyof typeof INKS)[];
const NIBS: { nib: Exclude<Nib, 'pen'>; icon: LucideIcon }[] = [
  { nib: 'marker', icon: Highlighter },
  { nib: 'eraser', icon: Eraser },
];

/** Floats beside the page, so that taking up the pen moves nothing. */
export function PenPalette({ tools }: { tools: Tools }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { color, hasPrivatePen, choose } = tools;
  const nib = hasPrivatePen ? tools.nib : 'pen';
  return (
    <View style={styles.place}>
      <ScrollView
        style={[styles.palette, { backgroundColor: colors.card, borderColor: colors.border }]}
        contentContainerStyle={styles.content}
      >
        <View role="radiogroup" aria-label={t('tools.pen.color')}>
          {INK_NAMES.map((name) => {
            const isChosen = nib === 'pen' && INKS[name] === color;
            return (
              <Touchable
                key={name}
                role="radio"
                aria-label={t(`tools.pen.${name}`)}
                aria-checked={isChosen}
                onPress={() => choose({ nib: 'pen', color: INKS[name] })}
                style={styles.ink}
              >
                <View
                  style={[
                    styles.swatch,
                    { backgroundColor: INKS[name], borderColor: colors.fieldBorder },
                  ]}
                >
                  {isChosen && <Check size={ICON.small} color={colors.paper} />}
                </View>
              </Touchable>
            );
          })}
        </View>
        {hasPrivatePen &&
          NIBS.map((one) => (
            <RailButton
              key={one.nib}
              narrow
              label={t(`viewer.${one.nib}`)}
              icon={one.icon}
              on={nib === one.nib}
              onPress={() => choose({ nib: nib === one.nib ? 'pen' : one.nib })}
            />
          ))}
        {tools.hasStylus && (
          <RailButton
            narrow
            label={t('viewer.finger')}
            accessibilityHint={t('viewer.fingerHint')}
            icon={Pointer}
            onPress={() => choose({ hasStylus: false })}
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    start: SPACE.xs,
    top: '12%',
    bottom: '16%',
    pointerEvents: 'box-none',
  },
  palette: { flexGrow: 0, borderWidth: 1, borderRadius: RADIUS.card },
  content: { minWidth: 64, padding: SPACE.xs },
  ink: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  swatch: {
    width: SPACE.xl + SPACE.xs,
    height: SPACE.xl + SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
