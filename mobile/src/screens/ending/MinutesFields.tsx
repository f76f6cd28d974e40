import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { useMeetings } from '../../hooks/useMeetings';
import { numbered } from '../../i18n/agenda';
import { GENERAL_MINUTES, type Summary } from '../../store/summariesSlice';

interface KeptFieldProps extends TextFieldProps {
  meetingId: string;
  /** The part of the summary that holds the typed text. */
  change: (summary: Summary, text: string) => Partial<Summary>;
}

/** A field that is saved into a summary as it is typed. */
export function KeptField({ meetingId, change, ...field }: KeptFieldProps): ReactElement {
  const { t } = useTranslation();
  const { summaries } = useMeetings();
  const [isSaved, setSaved] = useState(true);
  return (
    <TextField
      error={isSaved ? undefined : t('clerk.minutes.unsaved')}
      onChangeText={(text) =>
        void summaries.update(meetingId, (summary) => change(summary, text)).then(setSaved)
      }
      {...field}
    />
  );
}

interface Props {
  summary: Summary;
  /** An agenda item's index, or `GENERAL_MINUTES`. */
  item: number;
  autoFocus?: boolean;
}

export function MinutesField({ summary, item, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  const text = summary.minutes?.[item] ?? '';
  // The clerk writes on at the end, where a browser would not put the caret.
  const [caret, setCaret] = useState(
    autoFocus ? { start: text.length, end: text.length } : undefined,
  );
  return (
    <KeptField
      testID="minutes-field"
      multiline
      autoFocus={autoFocus}
      selection={caret}
      onSelectionChange={() => setCaret(undefined)}
      label={numbered(summary.agenda ?? [])[item] ?? t('clerk.minutes.general')}
      value={text}
      meetingId={summary.meetingId}
      change={({ minutes }, typed) => ({ minutes: { ...minutes, [item]: typed } })}
    />
  );
}

export function minutesItems({ agenda = [] }: Summary): number[] {
  return [...agenda.keys(), GENERAL_MINUTES];
}
