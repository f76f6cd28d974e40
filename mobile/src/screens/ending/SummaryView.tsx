import Leaf from 'lucide-react-native/icons/leaf';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useTextScale } from '../../platform/access/textScale';
import type { Summary } from '../../store/summariesSlice';
import { ICON, SPACE, useColors } from '../../theme';
import { Originals } from './Originals';
import { Receipts } from './Receipts';
import { MinutesCard, PapersCard, VotesCard } from './RecordCards';
import { causeText, gapText, paperText, timesText } from './summaryText';

const COLUMN_WIDTH = 400;

export function SummaryView({ summary }: { summary: Summary }): ReactElement {
  const colors = useColors();
  const column = [styles.column, { flexBasis: COLUMN_WIDTH * useTextScale() }];
  const gap = gapText(summary);
  const paper = paperText(summary);
  return (
    <>
      <View style={styles.heading}>
        <Text size="title">{summary.title}</Text>
        <Text color="muted">{timesText(summary)}</Text>
        <Text color="muted">{causeText(summary)}</Text>
      </View>
      {gap !== null && <Notice icon={TriangleAlert} text={gap} />}
      <Originals meetingId={summary.meetingId} />
      <View style={styles.columns}>
        <View style={column}>
          <Receipts summary={summary} />
          <PapersCard summary={summary} />
          <Card style={styles.paper}>
            <Leaf size={ICON.large} color={colors.success} strokeWidth={1.5} />
            <View style={styles.fill}>
              <Text size="heading">{paper.saved}</Text>
              <Text color="muted">{paper.sum}</Text>
            </View>
          </Card>
        </View>
        <View style={column}>
          <MinutesCard summary={summary} />
          <VotesCard summary={summary} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { gap: SPACE.xs },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACE.lg },
  column: { flexGrow: 1, flexShrink: 1, gap: SPACE.lg },
  paper: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
});
