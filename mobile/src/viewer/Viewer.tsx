import type { ReactElement } from 'react';
import { usePlayableUri } from '../platform/storage/usePlayableUri';
import { PagedViewer } from './PagedViewer';
import type { ViewerProps } from './types';
import { VideoViewer } from './VideoViewer';

/** A document and its bar. It shows `view`, and changes nothing except through its callbacks. */
export function Viewer(props: ViewerProps): ReactElement {
  const { document } = props;
  const uri = usePlayableUri(document.kind === 'mp4' ? document.uri : undefined);
  if (document.kind !== 'mp4') return <PagedViewer {...props} />;
  return <VideoViewer key={uri} {...props} document={{ ...document, uri }} />;
}
