import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Actions } from '../../components/Actions';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useLibrary } from '../../hooks/useLibrary';
import { useAppSelector } from '../../hooks/useStore';
import { selectImportedOriginals } from '../../store/handedOutSlice';
import { deleteFiles } from '../library/deleteFiles';
import { listNames } from '../library/fileText';

/** Offers to delete the imported copies that went into a meeting. */
export function Originals({ meetingId }: { meetingId: string }): ReactElement | null {
  const { t } = useTranslation();
  const library = useLibrary();
  // After a reload the Library has not been opened yet.
  useEffect(() => void library.scan(), [library]);
  const files = useAppSelector((state) => selectImportedOriginals(state, meetingId), shallowEqual);
  if (files.length === 0) return null;

  const names = listNames(files.map(({ name }) => name));
  return (
    <Card>
      <Text>{t('papers.originals.stillThere', { names })}</Text>
      <Actions>
        <Button
          icon={Trash}
          label={t('papers.originals.delete')}
          onPress={() => deleteFiles(library, files)}
        />
      </Actions>
    </Card>
  );
}
