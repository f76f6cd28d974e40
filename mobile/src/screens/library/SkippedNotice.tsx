import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnsupportedPaths } from '../../store/librarySlice';
import { describeGaps, listNames } from './fileText';

/** Names all that is there and yet has no row. */
export function SkippedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const unsupported = useAppSelector(selectUnsupportedPaths);
  const gaps = useAppSelector(({ library }) => library.gaps);
  const newerRecords = useAppSelector(({ library }) => library.newerRecords);
  const text = [
    unsupported.length > 0 && t('library.report.unsupported', { names: listNames(unsupported) }),
    ...describeGaps(gaps),
    newerRecords > 0 && t('library.newerRecords'),
  ]
    .filter(Boolean)
    .join('\n');
  return text === '' ? null : <Notice text={text} tone="neutral" icon={Info} />;
}
