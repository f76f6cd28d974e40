import { LIMITS, type Question } from '@paperless/shared';
import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Actions } from '../../components/Actions';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowList } from '../../components/RowList';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useAppSelector } from '../../hooks/useStore';
import { formatTime } from '../../i18n/format';
import { newId } from '../../device/ids';
import { selectPresents } from '../../store/selectors';
import type { TypingProps, SheetProps } from './sheets';
import { useSend } from './useCommand';
import { useSubmission } from './useSubmission';

const QuestionRow = memo(function QuestionRow({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const send = useSend();
  const presents = useAppSelector(selectPresents);
  const { id, text, authorName, createdAt, state } = question;
  const isNew = state === 'new';
  const markAnswered = (): void => void send({ type: 'questionAnswered', questionId: id });
  return (
    <Row
      testID="question-row"
      title={text}
      subtitle={`${authorName} · ${formatTime(createdAt)}`}
      trailing={<Badge label={t(`tools.questions.${state}`)} tone={isNew ? 'accent' : 'success'} />}
      actions={
        presents &&
        isNew && (
          <Button icon={Check} label={t('tools.questions.markAnswered')} onPress={markAnswered} />
        )
      }
    />
  );
});

const renderQuestion = (question: Question): ReactElement => <QuestionRow question={question} />;

export function InboxSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const questions = useAppSelector(({ room }) => room.questions);
  const newFirst = ['new', 'answered'].flatMap((wanted) =>
    questions.filter(({ state }) => state === wanted),
  );
  return (
    <Sheet title={t('tools.questions.inbox')} onClose={onClose} scrolls={false}>
      {questions.length === 0 ? (
        <EmptyState
          icon={Inbox}
          title={t('tools.questions.empty')}
          hint={t('tools.questions.emptyHint')}
        />
      ) : (
        <RowList items={newFirst} renderRow={renderQuestion} />
      )}
    </Sheet>
  );
}

export function AskSheet({ onClose, ...typing }: SheetProps & TypingProps): ReactElement {
  const { t } = useTranslation();
  const asked = useAppSelector(({ room }) => room.questions);
  const unsent = useAppSelector(({ room }) => room.outbox)
    .filter((command) => command.type === 'question')
    .filter(({ questionId }) => !asked.some(({ id }) => id === questionId));
  const rules = { whenEmpty: t('tools.questions.needed'), limit: LIMITS.questionChars };
  const { submit, busy, error } = useSubmission(typing, rules, (text) => ({
    type: 'question',
    questionId: newId(),
    text,
  }));
  return (
    <Sheet title={t('tools.questions.title')} onClose={onClose}>
      <TextField
        multiline
        label={t('tools.questions.field')}
        value={typing.typed}
        error={error}
        onChangeText={typing.onTyped}
      />
      <Actions>
        <Button look="primary" label={t('tools.questions.send')} busy={busy} onPress={submit} />
      </Actions>
      {unsent.reverse().map(({ questionId, text }) => (
        <Row
          key={questionId}
          testID="unsent-question"
          title={text}
          subtitle={t('offline.questionWaitsHint')}
          trailing={<Badge label={t('offline.questionWaits')} tone="warning" />}
        />
      ))}
      {asked.map((question) => <QuestionRow key={question.id} question={question} />).reverse()}
    </Sheet>
  );
}
