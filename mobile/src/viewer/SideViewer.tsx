import { openingView } from '@paperless/shared';
import { useState, type ReactElement } from 'react';
import type { MarkProps, ViewChange, ViewerProps } from './types';
import { Viewer } from './Viewer';

interface Props extends MarkProps, Pick<ViewerProps, 'document' | 'barExtras'> {
  page: number;
  onPageChange: (page: number) => void;
}

/** The right pane of a split. Its page is given; its zoom, rotation and video are its own. */
export function SideViewer({ page, onPageChange, ...rest }: Props): ReactElement {
  const { id } = rest.document;
  const [own, setOwn] = useState(() => openingView(id));
  if (own.materialId !== id) setOwn(openingView(id));

  const apply = (change: ViewChange): void => {
    setOwn((before) => ({ ...before, ...change }));
    if (change.page !== undefined) onPageChange(change.page);
  };
  return (
    <Viewer
      {...rest}
      side="right"
      control="free"
      view={{ ...own, page }}
      onChange={apply}
      onReport={apply}
    />
  );
}
