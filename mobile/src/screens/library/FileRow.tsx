import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Folder from 'lucide-react-native/icons/folder';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { formatBytes } from '../../i18n/format';
import type { FileState, LibraryFile } from '../../library/libraryFile';
import { selectLimits } from '../../store/librarySlice';
import { ICON, SPACE, useColors, type Tone } from '../../theme';
import { adviceFor, describeDate, describeFile } from './fileText';

const CANNOT_OPEN = { label: 'cannotOpen', tone: 'danger', icon: CircleAlert } as const;

const BADGES = {
  unchecked: { label: 'checking', tone: 'neutral', icon: Hourglass },
  copying: { label: 'copying', tone: 'accent', icon: Hourglass },
  ready: { label: 'ready', tone: 'success', icon: CircleCheck },
  uncommonVideo: { label: 'uncommonVideo', tone: 'warning', icon: TriangleAlert },
  overLimit: { label: 'overLimit', tone: 'warning', icon: TriangleAlert },
  notKept: { label: 'notKept', tone: 'warning', icon: TriangleAlert },
  unfinished: { label: 'unfinished', tone: 'warning', icon: TriangleAlert },
  tooManyPages: { label: 'tooManyPages', tone: 'warning', icon: TriangleAlert },
  needsPassword: { label: 'needsPassword', tone: 'warning', icon: Lock },
  folderLost: { label: 'folderLost', tone: 'neutral', icon: Folder },
  empty: CANNOT_OPEN,
  cutShort: CANNOT_OPEN,
  wrongContent: CANNOT_OPEN,
  damaged: CANNOT_OPEN,
  unreadable: CANNOT_OPEN,
} as const satisfies Record<FileState, { label: string; tone: Tone; icon: LucideIcon }>;

interface Props extends Omit<ComponentProps<typeof Row>, 'title'> {
  file: LibraryFile;
  state: FileState;
  /** Where files are chosen, only the exceptions need a badge. */
  marksReady?: boolean;
}

/** A file with its facts, its state, and what to do if it is unfit. */
export function FileRow({ file, state, marksReady, children, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const maxBytes = useAppSelector((app) => selectLimits(app).fileBytes);
  const { label, ...badge } = BADGES[state];
  const advice = adviceFor(file, state);
  const kindIcon = file.kind === 'mp4' ? Film : FileText;
  return (
    <Row
      title={file.name.normalize()}
      subtitle={`${describeFile(file)} · ${describeDate(file)}`}
      icon={row.leading ? undefined : kindIcon}
      trailing={
        marksReady || state !== 'ready' ? (
          <Badge label={t(`library.states.${label}`, { max: formatBytes(maxBytes) })} {...badge} />
        ) : undefined
      }
      {...row}
    >
      {file.folder !== '' && (
        <View style={styles.folder}>
          <Folder size={ICON.small} color={colors.muted} />
          <Text size="small" color="muted" style={styles.path}>
            {file.folder.normalize()}
          </Text>
        </View>
      )}
      {advice !== undefined && <Text size="small">{advice}</Text>}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  folder: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  path: { flex: 1 },
});
