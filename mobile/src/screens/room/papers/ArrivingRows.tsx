import type { IncomingMaterial } from '@paperless/shared';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Actions } from '../../../components/Actions';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useAttendance } from '../../../hooks/useMeetings';
import { useAppSelector } from '../../../hooks/useStore';
import { isFit } from '../../../library/libraryFile';
import { filePassedOver, type LateFile } from '../../../store/handedOutSlice';
import { SPACE } from '../../../theme';
import { FileRow } from '../../library/FileRow';
import { describeFile } from '../../library/fileText';
import { selectHosts, selectNameOf } from '../roomSelectors';
import { useCommand } from '../useCommand';
import { HandOutButton } from './HandOutButton';

export function UploadProgress({ materialId }: { materialId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { uploads } = useAttendance();
  const upload = useAppSelector(({ transfers }) => transfers.uploads[materialId]);
  if (!upload) return null;
  const { name, fraction, stalled } = upload;
  const percent = Math.round(100 * fraction);
  return (
    <View style={styles.progress}>
      <View style={styles.bar}>
        <Text size="small" color={stalled ? 'warning' : 'muted'}>
          {t(stalled ? 'papers.stalled' : 'papers.sending', { percent })}
        </Text>
        <ProgressBar label={name} fraction={fraction} />
      </View>
      <Button
        look="quiet"
        label={t('common.cancel')}
        accessibilityHint={name}
        onPress={() => uploads.cancel(materialId)}
      />
    </View>
  );
}

/** A new paper that this device is sending. */
export function UploadRow({ materialId }: { materialId: string }): ReactElement {
  const name = useAppSelector(({ transfers }) => transfers.uploads[materialId]?.name ?? '');
  return (
    <Row testID="paper-upload" icon={Upload} title={name}>
      <UploadProgress materialId={materialId} />
    </Row>
  );
}

/** A guest's file, as the organiser and that guest see it. */
export function OfferRow({ offer }: { offer: IncomingMaterial }): ReactElement {
  const { material, fromDeviceId, accepted } = offer;
  const { t } = useTranslation();
  const { send, busy } = useCommand();
  const hosts = useAppSelector(selectHosts);
  const guest = useAppSelector((state) => selectNameOf(state, fromDeviceId));
  const answer = (type: 'materialAccept' | 'materialCancel'): void =>
    void send({ type, materialId: material.id });
  const forOrganiser = accepted ? 'papers.onItsWay' : 'papers.offeredBy';
  return (
    <Row
      testID="paper-offer"
      icon={FilePlus}
      title={material.name}
      subtitle={describeFile(material)}
      selected
    >
      <Text size="small">
        {t(hosts ? forOrganiser : 'papers.awaitsOrganiser', { name: guest })}
      </Text>
      <Actions>
        <Button
          label={t(hosts ? 'papers.decline' : 'papers.takeBack')}
          disabled={busy}
          onPress={() => answer('materialCancel')}
        />
        {hosts && !accepted && (
          <Button
            look="primary"
            label={t('papers.accept')}
            busy={busy}
            onPress={() => answer('materialAccept')}
          />
        )}
      </Actions>
    </Row>
  );
}

export function LateFileRow({ file, state, replaces }: LateFile): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const change = replaces && isFit(state) ? 'papers.changed' : 'papers.changedButUnfit';
  return (
    <FileRow testID="paper-late" file={file} state={state} icon={FolderOpen} selected>
      <Text size="small">{t(replaces ? change : 'papers.landed', { name: replaces?.name })}</Text>
      <Actions>
        <Button label={t('papers.ignore')} onPress={() => dispatch(filePassedOver(file))} />
        {isFit(state) && <HandOutButton file={file} replaces={replaces?.id} />}
      </Actions>
    </FileRow>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  bar: { flex: 1, gap: SPACE.xs },
});
