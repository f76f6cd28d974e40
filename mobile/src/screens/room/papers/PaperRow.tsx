import type { Material } from '@paperless/shared';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { SPACE } from '../../../theme';
import { describeFile, listNames } from '../../library/fileText';
import { selectHosts, selectNameOf } from '../roomSelectors';
import { useSend } from '../useCommand';
import { UploadProgress } from './ArrivingRows';

const PAPER_ACTIONS = [
  ['replace', Replace],
  ['withhold', EyeOff],
  ['withdraw', Trash],
] as const;
export type PaperAction = (typeof PAPER_ACTIONS)[number][0];

interface Props {
  paper: Material;
  /** The ids of all papers, in their order. */
  order: string[];
  onAction: (action: PaperAction) => void;
}

export function PaperRow({ paper, order, onAction }: Props): ReactElement {
  const { id, name, kind, version } = paper;
  const { t } = useTranslation();
  const send = useSend();
  const hosts = useAppSelector(selectHosts);
  const withheldFrom = useAppSelector((state) =>
    listNames(state.room.meeting?.withholdings[id]?.map((one) => selectNameOf(state, one)) ?? []),
  );
  const place = order.indexOf(id);
  const moveButton = (step: -1 | 1): ReactElement => {
    const materialIds = order.filter((other) => other !== id);
    materialIds.splice(place + step, 0, id);
    return (
      <Button
        label={t(step < 0 ? 'host.moveUp' : 'host.moveDown', { name })}
        icon={step < 0 ? ArrowUp : ArrowDown}
        iconOnly
        look="plain"
        disabled={order[place + step] === undefined}
        onPress={() => void send({ type: 'materialOrder', materialIds })}
      />
    );
  };
  const facts = [describeFile(paper), version > 1 && t('papers.version', { version })];
  return (
    <Row
      testID="paper-row"
      icon={kind === 'mp4' ? Film : FileText}
      title={name}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={
        hosts && order.length > 1 ? (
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
              onPress={() => onAction(action)}
            />
          ))}
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.xs },
});
