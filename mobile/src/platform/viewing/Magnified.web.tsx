import type { ReactNode } from 'react';
import type { MagnifiedProps } from './Magnified';

/** A browser draws vectors afresh at whatever scale a transform gives them. */
export function Magnified({ children }: MagnifiedProps): ReactNode {
  return children;
}
