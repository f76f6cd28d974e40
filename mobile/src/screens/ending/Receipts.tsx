import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHeadFirst } from '../../hooks/useHeadFirst';
import type { Summary } from '../../store/summariesSlice';
import { SPACE, useColors } from '../../theme';
import { attendanceText, deletionText } from './record';
import { allErased, attendeeName, receiptCountText, receiptText } from './summaryText';
import { useReceipts } from './useReceipts';

const SHOWN_AT_FIRST = 25;

/** Everyone who ever had a seat, and whether their device has confirmed its erasure. */
export function Receipts({ summary }: { summary: Summary }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const complete = allErased(summary);
  const asking = useReceipts(summary);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const { attendees } = summary;
  // A long list leads with those who have yet to confirm.
  const listed =
    attendees.length > SHOWN_AT_FIRST
      ? [...attendees].sort((a, b) => Number(a.erasedAt !== null) - Number(b.erasedAt !== null))
      : attendees;
  const rows = useHeadFirst(listed.slice(0, shown));
  const outlook = asking === 'over' ? 'over' : 'waiting';
  const deletion = deletionText(summary);
  const count = receiptCountText(summary);
  useAnnouncement(count);
  return (
    <Card>
      <View>
        <Text size="heading">{t('ending.receipts.title')}</Text>
        <Text color={complete ? 'success' : 'muted'}>{count}</Text>
      </View>
      {rows.map((attendee) => (
        <View
          key={attendee.deviceId}
          testID="receipt"
          style={[styles.line, { borderColor: colors.border }]}
        >
          <View style={styles.name}>
            <Text weight="medium">{attendeeName(attendee)}</Text>
            <Text size="small" color="muted">
              {attendanceText(attendee, summary)}
            </Text>
          </View>
          <Badge
            label={receiptText(attendee, summary)}
            tone={attendee.erasedAt === null ? 'warning' : 'success'}
            icon={attendee.erasedAt === null ? Clock : Check}
          />
        </View>
      ))}
      {listed.length > shown && (
        <Button look="quiet" label={t('ending.past.more')} onPress={() => setShown(2 * shown)} />
      )}
      {asking === 'unreachable' && !complete && (
        <Notice icon={WifiOff} text={t('ending.receipts.unreachable')} />
      )}
      <Text size="small" color="muted">
        {t(`ending.receipts.${complete ? 'library' : outlook}`)}
      </Text>
      {deletion !== null && (
        <Text size="small" color="muted">
          {deletion}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    borderTopWidth: 1,
    paddingTop: SPACE.md,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});
