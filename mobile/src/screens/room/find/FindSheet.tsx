import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import { FIND_TABS, findChanged } from '../../../store/findSlice';
import { RADIUS, SPACE, useColors } from '../../../theme';
import { selectDocument, selectView } from '../roomSelectors';
import type { SheetProps } from '../sheets';
import { ContentsTab } from './ContentsTab';
import { PagesTab } from './PagesTab';
import { SearchTab } from './SearchTab';
import { usePapers } from './useSearch';

/** Taller than any window, so that the sheet keeps its size while a list fills or empties. */
const BODY_HEIGHT = 900;

/** Pages and Contents stay with the paper on which it was opened, even if the presenter moves on. */
export function FindSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const store = useAppStore();
  const tab = useAppSelector(({ find }) => find.tab);
  const [opened] = useState(() => selectView(store.getState()));
  const document = useAppSelector(
    (state) =>
      selectDocument(state, opened.materialId) ??
      selectDocument(state, selectView(state).materialId),
  );
  const papers = usePapers();
  return (
    <Sheet title={t('find.title')} onClose={onClose} scrolls={false}>
      <View role="tablist" style={[styles.tabs, { backgroundColor: colors.recess }]}>
        {FIND_TABS.map((name) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === tab}
            onPress={() => store.dispatch(findChanged({ tab: name }))}
            style={[
              styles.tab,
              name === tab && { backgroundColor: colors.card, borderColor: colors.accent },
            ]}
          >
            <Text
              size="small"
              weight="medium"
              centered
              color={name === tab ? 'accentText' : 'muted'}
            >
              {t(`find.tabs.${name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={styles.body}>
        {tab === 'pages' && document && (
          <PagesTab key={document.id} document={document} page={opened.page} onClose={onClose} />
        )}
        {tab === 'contents' && document && <ContentsTab document={document} onClose={onClose} />}
        {tab === 'search' && <SearchTab papers={papers} onClose={onClose} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  body: { height: BODY_HEIGHT, flexShrink: 1, gap: SPACE.sm },
});
