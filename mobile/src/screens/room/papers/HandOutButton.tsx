import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppSelector } from '../../../hooks/useStore';
import type { LibraryFile } from '../../../library/libraryFile';
import type { HandOutOptions } from '../../../meeting/papers/Uploads';
import { selectHosts } from '../roomSelectors';
import { useHandOut } from './useHandOut';

interface Props extends HandOutOptions {
  file: LibraryFile | undefined;
  onBegun?: () => void;
}

export function HandOutButton({ file, onBegun, ...options }: Props): ReactElement {
  const { t } = useTranslation();
  const handOut = useHandOut();
  const [busy, setBusy] = useState(false);
  const send = async (chosen: LibraryFile): Promise<void> => {
    setBusy(true);
    if (await handOut(chosen, options)) onBegun?.();
    setBusy(false);
  };
  return (
    <Button
      look="primary"
      label={t(useAppSelector(selectHosts) ? 'papers.handOut' : 'papers.offer')}
      accessibilityHint={file?.name.normalize()}
      disabled={!file}
      busy={busy}
      onPress={() => file && void send(file)}
    />
  );
}
