import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AgendaList } from '../../components/AgendaList';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectFitFiles } from '../../store/librarySlice';
import { SPACE } from '../../theme';
import { FileRow } from '../library/FileRow';
import type { Registration } from './registration';

function Fact({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.fact}>
      <Text size="small" weight="medium" color="muted">
        {label}
      </Text>
      {children}
    </View>
  );
}

export function RegistrationSummary({
  title,
  agenda,
  agendaLinks,
  password,
  files,
}: Registration): ReactElement {
  const { t } = useTranslation();
  const fitFiles = useAppSelector(selectFitFiles);
  const currentFiles = files.map((file) => fitFiles.get(file.id) ?? file);
  const places = agendaLinks.map((link) =>
    link
      ? t('room.place', { name: files[link.file]?.name.normalize(), page: link.page })
      : undefined,
  );
  return (
    <>
      <Card style={styles.details}>
        <Fact label={t('host.title')}>
          <Text size="title">{title}</Text>
        </Fact>
        <Fact label={t('host.agenda')}>
          {agenda.length === 0 ? (
            <Text>{t('host.noAgenda')}</Text>
          ) : (
            <AgendaList items={agenda} details={places} />
          )}
        </Fact>
        <Fact label={t('host.access')}>
          <Text>{t(password === null ? 'host.openToAll' : 'host.passwordNeeded')}</Text>
        </Fact>
      </Card>
      <Fact label={t('host.materials')}>
        <View style={styles.files}>
          {currentFiles.map((file) => (
            <FileRow key={file.id} testID="confirm-material" file={file} state={file.verdict} />
          ))}
        </View>
      </Fact>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACE.lg },
  fact: { gap: SPACE.xs },
  files: { gap: SPACE.sm },
});
