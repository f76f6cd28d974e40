import type { ReactElement, ReactNode } from 'react';
import type { Documents } from '../documents/Documents';
import { DocumentsContext } from '../hooks/useDocuments';

interface Props {
  documents: Documents;
  children: ReactNode;
}

export function DocumentsProvider({ documents, children }: Props): ReactElement {
  return (
    <DocumentsContext value={documents}>
      {children}
      <documents.Backstage />
    </DocumentsContext>
  );
}
