import SearchIcon from 'lucide-react-native/icons/search';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { List } from '../../../components/List';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import { findChanged } from '../../../store/findSlice';
import { SPACE } from '../../../theme';
import type { SheetProps } from '../sheets';
import { ReadingFailure } from './ReadingFailure';
import { ResultRow } from './ResultRow';
import { hitKey, useSearch, type Paper, type Result } from './useSearch';

const LONGEST_QUERY = 200;

/** Says what of a paper a search cannot reach, so that no result is not taken for no mention. */
function Gap({ name, pdf }: Paper): ReactElement | null {
  const { t } = useTranslation();
  if (!pdf) return <Notice tone="neutral" text={t('find.search.notHere', { name })} />;
  if (pdf.failure) return <ReadingFailure name={name} pdf={pdf} />;
  const count = pdf.isRead ? pdf.pagesWithoutText : 0;
  if (count === 0) return null;
  if (count === pdf.pagesRead) return <Notice text={t('find.search.scan', { name })} />;
  return (
    <Text size="small" color="muted">
      {t('find.search.partScan', { name, count })}
    </Text>
  );
}

export function SearchTab({ papers, onClose }: SheetProps & { papers: Paper[] }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const { query, hit } = useAppSelector(({ find }) => find);
  const { pattern, results, total, pick } = useSearch(papers, useDeferredValue(query));
  const isReading = papers.some(({ pdf }) => pdf && !pdf.isRead && !pdf.failure);

  const outcome = (): string => {
    if (!pattern) return t('find.search.hint');
    if (isReading) return t('find.search.soFar', { number: total });
    if (total === 0) return t('find.search.none');
    return total > results.length
      ? t('find.search.tooMany', { number: total, shown: results.length })
      : t('find.search.results', { count: total });
  };
  useAnnouncement(pattern !== null && !isReading && outcome());
  const show = (result: Result): void => {
    pick(result);
    onClose();
  };
  // An old system fails for every paper alike.
  const tooOld = papers.find(({ pdf }) => pdf?.failure === 'systemTooOld');
  return (
    <>
      <TextField
        testID="search-field"
        label={t('find.search.field')}
        icon={SearchIcon}
        defaultValue={query}
        maxLength={LONGEST_QUERY}
        autoFocus={!hit}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={(typed) => store.dispatch(findChanged({ query: typed, hit: null }))}
      />
      <List
        data={results}
        keyExtractor={(result) => hitKey(result.hit)}
        ListHeaderComponent={
          <Text testID="search-outcome" size="small" color="muted" style={styles.outcome}>
            {outcome()}
          </Text>
        }
        ListFooterComponent={
          <View style={styles.gaps}>
            {(tooOld ? [tooOld] : papers).map((paper) => (
              <Gap key={paper.id} {...paper} />
            ))}
          </View>
        }
        renderItem={({ item }) =>
          pattern && (
            <ResultRow
              {...item}
              pattern={pattern}
              isPicked={hit !== null && hitKey(hit) === hitKey(item.hit)}
              onPress={() => show(item)}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingBottom: SPACE.sm },
  gaps: { gap: SPACE.sm, paddingTop: SPACE.sm },
});
