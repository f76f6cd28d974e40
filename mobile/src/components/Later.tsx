import type { ReactNode } from 'react';
import { useAfterFirstPage } from '../hooks/useDocuments';

/** Its children follow in the background, so that the room's first page does not wait for them. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useAfterFirstPage('painted') && children;
}
