import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pageNamed, printedLabel } from '../documents/pageLabels';
import { usePdf, useReading } from '../hooks/useDocuments';
import { useTextScale } from '../platform/access/textScale';
import { SPACE } from '../theme';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { BarButton, BarGroup, Readout, sideTestID, type Side } from './BarParts';
import type { ViewActions } from './useViewActions';

const GO_TO_WIDTH = 300;
const LABEL_WIDTH = 52;

interface GoToProps {
  pageCount: number;
  labels: string[] | undefined;
  onGo: (page: number) => void;
  onClose: () => void;
}

function GoToPage({ pageCount, labels, onGo, onClose }: GoToProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const maxWidth = GO_TO_WIDTH * useTextScale();
  const [isRefused, setRefused] = useState(false);
  const label = labels?.find((printed) => /\D/.test(printed));
  const range = t(label ? 'find.labelRange' : 'viewer.pageRange', { label, last: pageCount });
  const submit = (): void => {
    const page = pageNamed(typed, pageCount, labels);
    if (page === null) return setRefused(true);
    onGo(page);
    onClose();
  };
  return (
    <Card style={[styles.goTo, { maxWidth }]}>
      <TextField
        testID="go-to-page"
        label={t('viewer.goToPage')}
        placeholder={labels ? `${labels[0]} … ${labels.at(-1)}` : `1–${pageCount}`}
        error={isRefused ? range : undefined}
        value={typed}
        autoFocus
        inputMode={label ? 'text' : 'numeric'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
        trailing={
          <>
            <Button look="primary" label={t('viewer.go')} onPress={submit} />
            <BarButton label={t('common.cancel')} icon={X} onPress={onClose} />
          </>
        }
      />
    </Card>
  );
}

interface Props {
  uri: string | undefined;
  side: Side;
  page: number;
  pageCount: number;
  actions: ViewActions;
}

export const PageControls = memo(function PageControls(props: Props): ReactElement {
  const { uri, side, page, pageCount, actions } = props;
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const back = useCallback(() => actions.turn(-1), [actions]);
  const forward = useCallback(() => actions.turn(1), [actions]);
  const structure = useReading(usePdf(uri), (pdf) => pdf.structure);
  const printed = printedLabel(structure, page);
  // Fixed, so that the buttons stay under the finger from page to page.
  const labelWidth = LABEL_WIDTH * useTextScale();
  const position = `${page} / ${pageCount}`;
  return (
    <>
      {isAsking && (
        <View style={styles.aboveBar}>
          <GoToPage
            pageCount={pageCount}
            labels={structure?.labels}
            onGo={actions.goTo}
            onClose={() => setAsking(false)}
          />
        </View>
      )}
      <BarGroup>
        <BarButton
          testID={sideTestID(side, 'page-previous')}
          label={t('viewer.previousPage')}
          icon={ChevronLeft}
          disabled={page <= 1}
          onPress={back}
        />
        <Readout
          testID={sideTestID(side, 'page-indicator')}
          text={position}
          label={`${position}, ${t('viewer.goToPage')}`}
          onPress={() => setAsking(!isAsking)}
        />
        {structure?.labels && (
          <Text
            testID={sideTestID(side, 'page-label')}
            size="small"
            color="muted"
            centered
            numberOfLines={1}
            style={{ width: labelWidth }}
          >
            {printed && `(${printed})`}
          </Text>
        )}
        <BarButton
          testID={sideTestID(side, 'page-next')}
          label={t('viewer.nextPage')}
          icon={ChevronRight}
          disabled={page >= pageCount}
          onPress={forward}
        />
      </BarGroup>
    </>
  );
});

const styles = StyleSheet.create({
  // Floating, since a pane that changed shape would move every follower's view.
  aboveBar: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: SPACE.md,
    pointerEvents: 'box-none',
  },
  goTo: { width: '100%' },
});
