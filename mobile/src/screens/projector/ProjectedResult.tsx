import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { useTextScale } from '../../platform/access/textScale';
import type { AppState } from '../../store';
import { useColors, WIDTH } from '../../theme';
import { VoteResult } from '../room/VoteSheet';

/** Nobody can close it on the wall, so it goes after this long, or when the presenter moves on. */
const SHOWN_MS = 30_000;
/** The card is enlarged as if the wall were a tablet of this size. */
const TABLET = { width: 800, height: 520 };

const selectPlace = ({ room: { shared } }: AppState): string =>
  `${shared.view.materialId} ${shared.view.page}`;

function Result({ voteId }: { voteId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { scrim } = useColors();
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  const vote = useAppSelector(({ room }) => room.votes.find(({ id }) => id === voteId));
  const place = useAppSelector(selectPlace);
  const [shownOver, setShownOver] = useState<string | null>(place);
  if (shownOver !== null && shownOver !== place) setShownOver(null);
  useEffect(() => {
    const timer = setTimeout(() => setShownOver(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!vote || shownOver === null) return null;
  const scale = Math.max(1, Math.min(width / TABLET.width, height / TABLET.height) / textScale);
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, { backgroundColor: scrim }]}>
      <Card style={[styles.card, { transform: [{ scale }] }]}>
        <Text size="heading">{t('tools.vote.result')}</Text>
        <VoteResult {...vote} />
      </Card>
    </View>
  );
}

/** The result of a vote that closes while this screen is on. */
export function ProjectedResult(): ReactElement | null {
  const closedId = useAppSelector(({ room }) => room.votes.findLast(({ tally }) => tally)?.id);
  const isVoting = useAppSelector(({ room }) => room.votes.at(-1)?.state === 'open');
  const [pastId, setPastId] = useState(closedId);
  if (isVoting && pastId !== closedId) setPastId(closedId);
  return closedId && closedId !== pastId ? <Result key={closedId} voteId={closedId} /> : null;
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center' },
  card: { width: '100%', maxWidth: WIDTH.sheet },
});
