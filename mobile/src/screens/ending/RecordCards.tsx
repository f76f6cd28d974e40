import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useHeadFirst } from '../../hooks/useHeadFirst';
import { shortened } from '../../i18n/shortened';
import type { Summary, SummaryVote } from '../../store/summariesSlice';
import { SPACE } from '../../theme';
import { KeptField, MinutesField, minutesItems } from './MinutesFields';
import { minutesEntries, paperFacts, voteLines, type VoteSetting } from './record';

interface Props {
  summary: Summary;
}

function Entry({ title, lines }: { title: string; lines: string[] }): ReactElement {
  return (
    <View>
      <Text weight="medium">{title}</Text>
      {lines.map((line, index) => (
        <Text key={index} size="small" color="muted">
          {line}
        </Text>
      ))}
    </View>
  );
}

export function MinutesCard({ summary }: Props): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const entries = useHeadFirst(minutesEntries(summary));
  return (
    <Card>
      <Text size="heading">{t('clerk.record.agenda')}</Text>
      {isEditing
        ? minutesItems(summary).map((item) => (
            <MinutesField key={item} summary={summary} item={item} />
          ))
        : entries.map((entry, index) => <Entry key={index} {...entry} />)}
      <Button
        label={t(isEditing ? 'tools.textNote.done' : 'clerk.minutes.edit')}
        style={{ alignSelf: 'flex-start' }}
        onPress={() => setEditing(!isEditing)}
      />
    </Card>
  );
}

const VoteEntry = memo(function VoteEntry(props: {
  vote: SummaryVote;
  setting: VoteSetting;
}): ReactElement {
  const { vote, setting } = props;
  const { t } = useTranslation();
  return (
    <View testID="summary-vote" style={{ gap: SPACE.sm }}>
      <Entry title={vote.subject} lines={voteLines(vote, setting)} />
      <KeptField
        label={t('clerk.record.remark')}
        aria-label={t('clerk.record.remarkOn', { subject: shortened(vote.subject) })}
        value={vote.remark ?? ''}
        meetingId={setting.meetingId}
        change={({ votes }, remark) => ({
          votes: votes.map((one) => (one.closedAt === vote.closedAt ? { ...one, remark } : one)),
        })}
      />
    </View>
  );
});

export function VotesCard({ summary }: Props): ReactElement {
  const { t } = useTranslation();
  const votes = useHeadFirst(summary.votes);
  const { meetingId, openedAt, agenda } = summary;
  const attendees = summary.attendees.map(({ deviceId, displayName }) => ({
    deviceId,
    displayName,
  }));
  // Kept while it is the same, so that a receipt or a keystroke renders no other vote.
  const latest = { meetingId, openedAt, agenda, attendees };
  const [setting, setSetting] = useState(latest);
  if (!isEqual(setting, latest)) setSetting(latest);
  return (
    <Card>
      <Text size="heading">{t('ending.summary.votes')}</Text>
      {votes.length === 0 && <Text color="muted">{t('ending.summary.noVotes')}</Text>}
      {votes.map((vote, index) => (
        <VoteEntry key={index} vote={vote} setting={setting} />
      ))}
    </Card>
  );
}

export function PapersCard({ summary }: Props): ReactElement | null {
  const { t } = useTranslation();
  const papers = useHeadFirst(summary.papers ?? []);
  if (papers.length === 0) return null;
  return (
    <Card>
      <Text size="heading">{t('clerk.record.papers')}</Text>
      {papers.map((paper, index) => (
        <Entry key={index} title={paper.name} lines={[paperFacts(paper)]} />
      ))}
    </Card>
  );
}
