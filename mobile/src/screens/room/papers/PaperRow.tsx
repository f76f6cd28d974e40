import type { Material } from '@paperless/shared';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { SPACE } from '../../../theme';
import { describeFile, listNames } from '../../library/fileText';
import { selectHosts, selectNameOf } from '../roomSelectors';
import { UploadProgress } from './ArrivingRows';

const PAPER_ACTIONS = [
  ['replace', Replace],
  ['withhold', EyeOff],
  ['withdraw', Trash],
] as const;
export type PaperAction = (typeof PAPER_ACTIONS)[number][0];

interface Props {
  paper: Material;
  isFirst: boolean;
  isLast: boolean;
  onMove: (materialId: string, step: -1 | 1) => void;
  onAction: (step: { name: PaperAction; paper: Material }) => void;
}

/** Compared by value, since each change to one paper brings new copies of all. */
export const PaperRow = memo(function PaperRow({
  paper,
  isFirst,
  isLast,
  onMove,
  onAction,
}: Props): ReactElement {
  const { id, name, kind, version } = paper;
  const { t } = useTranslation();
  const hosts = useAppSelector(selectHosts);
  const withheldFrom = useAppSelector((state) =>
    listNames(state.room.meeting?.withholdings[id]?.map((one) => selectNameOf(state, one)) ?? []),
  );
  const moveButton = (step: -1 | 1): ReactElement => (
    <Button
      label={t(step < 0 ? 'host.moveUp' : 'host.moveDown', { name })}
      icon={step < 0 ? ArrowUp : ArrowDown}
      iconOnly
      look="plain"
      disabled={step < 0 ? isFirst : isLast}
      onPress={() => onMove(id, step)}
    />
  );
  const facts = [describeFile(paper), version > 1 && t('papers.version', { version })];
  return (
    <Row
      testID="paper-row"
      icon={kind === 'mp4' ? Film : FileText}
      title={name}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={
        hosts && !(isFirst && isLast) ? (
          <>
            {moveButton(-1)}
            {moveButton(1)}
          </>
        ) : undefined
      }
    >
      {withheldFrom !== '' && (
        <Text size="small" color="warning">
          {t('papers.withheldFrom', { names: withheldFrom })}
        </Text>
      )}
      {hosts && <UploadProgress materialId={id} />}
      {hosts && (
        <View style={styles.actions}>
          {PAPER_ACTIONS.map(([action, icon]) => (
            <Button
              key={action}
              label={t(`papers.${action}`)}
              icon={icon}
              accessibilityHint={name}
              onPress={() => onAction({ name: action, paper })}
            />
          ))}
        </View>
      )}
    </Row>
  );
}, isEqual);

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.xs },
});
