import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { PdfDocument } from '../../../documents/PdfDocument';

export function ReadingFailure({ name, pdf }: { name: string; pdf: PdfDocument }): ReactElement {
  const { t } = useTranslation();
  if (pdf.failure === 'systemTooOld') return <Notice text={t('find.systemTooOld')} />;
  return (
    <Notice text={t('find.unreadable', { name })}>
      <Button label={t('common.retry')} onPress={() => void pdf.readAgain()} />
    </Notice>
  );
}
