import type { Attendee } from '@paperless/shared';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useSend } from './useCommand';

export function VotingSwitch({ deviceId, displayName, voting }: Attendee): ReactElement {
  const { t } = useTranslation();
  const send = useSend();
  return (
    <Button
      role="checkbox"
      aria-checked={voting}
      aria-label={t('room.attendees.mayVoteNamed', { name: displayName })}
      look="plain"
      icon={voting ? SquareCheck : Square}
      label={t('room.attendees.mayVote')}
      style={styles.tickBox}
      onPress={() => void send({ type: 'voting', deviceId, voting: !voting })}
    />
  );
}

const styles = StyleSheet.create({ tickBox: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
