import type { ReactElement } from 'react';
import { usePdf } from '../hooks/useDocuments';
import type { PdfPageProps } from '../device/pdf/pdfPageProps';

export function PdfPage({ uri, ...props }: PdfPageProps): ReactElement | undefined {
  const pdf = usePdf(uri);
  return pdf && <pdf.Picture {...props} />;
}
