import { chunkCount } from '@paperless/shared';
import { useEffect, useState } from 'react';
import { blobUri, largePaperAt } from '../../device/storage/browserPapers';

/** A player needs the whole file, so a large video is unsealed for as long as it is shown. */
export function usePlayableUri(uri: string | undefined): string | undefined {
  const [unsealed, setUnsealed] = useState<{ of: string; uri: string }>();
  useEffect(() => {
    const paper = uri && largePaperAt(uri);
    if (!paper) return;
    let isShown = true;
    let made: string | undefined;
    const unseal = async (): Promise<void> => {
      const parts: Blob[] = [];
      while (isShown && parts.length < chunkCount(paper.bytes)) {
        parts.push(new Blob([await paper.read(parts.length)]));
      }
      if (isShown) setUnsealed({ of: uri, uri: (made = blobUri(parts, true)) });
    };
    // A paper that cannot be read is fetched again.
    unseal().catch(() => undefined);
    return () => {
      isShown = false;
      setUnsealed(undefined);
      if (made) URL.revokeObjectURL(made);
    };
  }, [uri]);
  if (!uri || !largePaperAt(uri)) return uri;
  return unsealed?.of === uri ? unsealed.uri : undefined;
}
