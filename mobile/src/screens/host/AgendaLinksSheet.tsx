import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAppSelector } from '../../hooks/useStore';
import { numbered } from '../../i18n/agenda';
import type { LibraryFile } from '../../library/libraryFile';
import { selectFitFiles } from '../../store/librarySlice';
import { agendaItems, type FormLink } from './agendaLinks';
import type { RegistrationForm } from './registration';

interface LinkProps {
  item: string;
  files: LibraryFile[];
  link?: FormLink | null;
  onDone: (link: FormLink | null) => void;
  onCancel: () => void;
}

function LinkDialog({ item, files, link, onDone, onCancel }: LinkProps): ReactElement {
  const { t } = useTranslation();
  const [fileId, setFileId] = useState(link?.fileId);
  const [typed, setTyped] = useState(String(link?.page ?? 1));
  const file = files.find(({ id }) => id === fileId);
  const last = file?.pageCount ?? 1;
  // A Japanese keyboard types full-width digits.
  const page = last > 1 ? Number(typed.normalize('NFKC')) : 1;
  const isPage = Number.isInteger(page) && page >= 1 && page <= last;
  const done = (): void => void (isPage && onDone(file ? { fileId: file.id, page } : null));
  return (
    <Dialog
      title={item}
      confirm={{ label: t('clerk.links.set'), disabled: !isPage, onPress: done }}
      onCancel={onCancel}
    >
      <Choices
        label={t('clerk.links.paper')}
        options={[undefined, ...files]}
        labelOf={(option) => option?.name.normalize() ?? t('clerk.links.none')}
        value={file}
        onChange={(option) => setFileId(option?.id)}
      />
      {last > 1 && (
        <TextField
          label={t('clerk.links.page')}
          hint={`1–${last}`}
          error={isPage ? undefined : t('viewer.pageRange', { last })}
          value={typed}
          inputMode="numeric"
          selectTextOnFocus
          onChangeText={setTyped}
          onSubmitEditing={done}
        />
      )}
    </Dialog>
  );
}

interface Props {
  control: Control<RegistrationForm>;
  onClose: () => void;
}

/** Lets each agenda item name a page of one of the chosen materials. */
export function AgendaLinksSheet({ control, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { field: links } = useController({ control, name: 'links' });
  const [agenda, materials] = useWatch({ control, name: ['agenda', 'materials'] });
  const fitFiles = useAppSelector(selectFitFiles);
  const [editing, setEditing] = useState<number>();
  const items = numbered(agendaItems(agenda));
  const files = materials.flatMap(({ id }) => fitFiles.get(id) ?? []);

  if (editing !== undefined) {
    const setLink = (link: FormLink | null): void => {
      links.onChange(items.map((_, index) => (index === editing ? link : links.value[index])));
      setEditing(undefined);
    };
    return (
      <LinkDialog
        item={items[editing] ?? ''}
        files={files}
        link={links.value[editing]}
        onDone={setLink}
        onCancel={() => setEditing(undefined)}
      />
    );
  }
  const placeOf = (link?: FormLink | null): string => {
    const name = files.find(({ id }) => id === link?.fileId)?.name.normalize();
    return name ? t('room.place', { name, page: link?.page }) : t('clerk.links.none');
  };
  const isReady = items.length > 0 && files.length > 0;
  return (
    <Sheet
      title={t('clerk.links.title')}
      onClose={onClose}
      footer={<Button look="primary" label={t('tools.textNote.done')} onPress={onClose} />}
    >
      <Text color="muted">{t(isReady ? 'clerk.links.hint' : 'clerk.links.notYet')}</Text>
      {isReady &&
        items.map((item, index) => (
          <Row
            key={index}
            title={item}
            subtitle={placeOf(links.value[index])}
            onPress={() => setEditing(index)}
          />
        ))}
    </Sheet>
  );
}
