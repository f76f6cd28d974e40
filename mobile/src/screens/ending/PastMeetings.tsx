import { useNavigation, type NavigationProp } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import type { Routes } from '../../navigation/routes';
import type { Summary } from '../../store/summariesSlice';
import { SPACE } from '../../theme';
import { allErased, receiptCountText, timesText } from './summaryText';
import { useReceipts } from './useReceipts';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_STEP = 20;

function PastMeeting({ summary }: { summary: Summary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<Routes>>();
  useReceipts(summary);
  return (
    <Row
      testID="past-meeting"
      icon={ClipboardList}
      title={summary.title}
      subtitle={timesText(summary)}
      trailing={
        <Badge
          label={t('ending.past.erasure', { progress: receiptCountText(summary) })}
          tone={allErased(summary) ? 'success' : 'warning'}
        />
      }
      onPress={() => navigation.navigate('Summary', { meetingId: summary.meetingId })}
    />
  );
}

/** The meetings that this device has hosted, the latest first. */
export function PastMeetings(): ReactElement | null {
  const { t } = useTranslation();
  const summaries = Object.values(useAppSelector((state) => state.summaries));
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (summaries.length === 0) return null;
  summaries.sort((one, other) => other.openedAt - one.openedAt);
  return (
    <View style={styles.list}>
      <Text role="heading" weight="semibold">
        {t('ending.past.title')}
      </Text>
      {summaries.slice(0, shown).map((summary) => (
        <PastMeeting key={summary.meetingId} summary={summary} />
      ))}
      {summaries.length > shown && (
        <Button
          look="quiet"
          label={t('ending.past.more')}
          onPress={() => setShown(shown + SHOWN_PER_STEP)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm, marginTop: SPACE.sm } });
