import type { ReactElement } from 'react';
import { PagedViewer } from './PagedViewer';
import type { ViewerProps } from './types';
import { VideoViewer } from './VideoViewer';

/** A document and its bar. It shows `view`, and changes nothing except through its callbacks. */
export function Viewer(props: ViewerProps): ReactElement {
  const { kind, uri } = props.document;
  return kind === 'mp4' ? <VideoViewer key={uri} {...props} /> : <PagedViewer {...props} />;
}
