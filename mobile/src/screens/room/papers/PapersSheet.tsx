import type { Material } from '@paperless/shared';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { RowList } from '../../../components/RowList';
import { notify } from '../../../components/notify';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import { selectLateFiles, selectOriginal } from '../../../store/handedOutSlice';
import { selectLimits } from '../../../store/librarySlice';
import { selectPresents } from '../../../store/selectors';
import { selectHosts } from '../roomSelectors';
import type { SheetProps } from '../sheets';
import { useCancellable, useSend } from '../useCommand';
import { LateFileRow, OfferRow, UploadRow } from './ArrivingRows';
import { PaperPicker } from './PaperPicker';
import { PaperRow, type PaperAction } from './PaperRow';
import { selectPaperCount, useHandOut } from './useHandOut';
import { WithholdSheet } from './WithholdSheet';

type Step = { name: 'add' } | { name: PaperAction; paper: Material };

interface ListProps extends SheetProps {
  onStep: (step: Step) => void;
}

/** What waits for an answer, or is on its way, comes before the papers. */
function PaperList({ onStep, onClose }: ListProps): ReactElement {
  const { t } = useTranslation();
  const meeting = useAppSelector(({ room }) => room.meeting);
  const ownId = useAppSelector(({ room }) => room.deviceId);
  const hosts = useAppSelector(selectHosts);
  const mayAdd = useAppSelector(selectPresents) || hosts;
  const late = useAppSelector(selectLateFiles);
  const uploadIds = useAppSelector(({ transfers }) => Object.keys(transfers.uploads), shallowEqual);
  const chosen = useAppSelector(selectPaperCount);
  const max = useAppSelector(selectLimits).files;
  const { materials = [], incoming = [] } = meeting ?? {};
  const order = materials.map(({ id }) => id);
  const send = useSend();
  const move = useLatestCallback((id: string, step: -1 | 1) => {
    const materialIds = order.filter((other) => other !== id);
    materialIds.splice(order.indexOf(id) + step, 0, id);
    void send({ type: 'materialOrder', materialIds });
  });
  const takeStep = useLatestCallback(onStep);
  const offers = incoming.filter(({ material, fromDeviceId }) =>
    hosts ? fromDeviceId !== ownId : !uploadIds.includes(material.id),
  );
  const rows = [
    ...offers.map((offer) => ({ id: offer.material.id, row: <OfferRow offer={offer} /> })),
    ...late.map((file) => ({ id: file.id, row: <LateFileRow {...file} /> })),
    ...uploadIds
      .filter((id) => !order.includes(id))
      .map((id) => ({ id: `upload ${id}`, row: <UploadRow materialId={id} /> })),
    ...materials.map((paper, place) => ({
      id: paper.id,
      row: (
        <PaperRow
          paper={paper}
          isFirst={place === 0}
          isLast={place === materials.length - 1}
          onMove={move}
          onAction={takeStep}
        />
      ),
    })),
  ];
  return (
    <Sheet
      title={t('papers.title')}
      onClose={onClose}
      scrolls={false}
      footer={
        <>
          <Text size="small" color="muted" style={styles.fill}>
            {t('papers.count', { chosen, max })}
          </Text>
          <Button
            look="primary"
            icon={Plus}
            label={t('papers.add')}
            disabled={!mayAdd}
            onPress={() => onStep({ name: 'add' })}
          />
        </>
      }
    >
      {rows.length === 0 && <Text color="muted">{t('papers.none')}</Text>}
      <RowList items={rows} renderRow={({ row }) => row} />
    </Sheet>
  );
}

export function PapersSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const handOut = useHandOut();
  const { send, busy, takeBack } = useCancellable();
  const withholdings = useAppSelector(({ room }) => room.meeting?.withholdings);
  const [step, setStep] = useState<Step | null>(null);
  const showList = (): void => setStep(null);
  const cancel = (): void => {
    takeBack();
    showList();
  };

  const withdraw = async ({ id, name }: Material): Promise<void> => {
    const original = selectOriginal(store.getState(), id);
    if (!(await send({ type: 'materialWithdraw', materialId: id }))) return;
    const undo = original && {
      label: t('common.undo'),
      onPress: () => void handOut(original, { replaces: id }),
    };
    notify(t('papers.withdrawn', { name }), 'success', undo);
    showList();
  };
  // Only what cannot be handed out again is asked about.
  const take = (next: Step): void => {
    const canUndo = next.name === 'withdraw' && selectOriginal(store.getState(), next.paper.id);
    if (canUndo) void withdraw(next.paper);
    else setStep(next);
  };

  switch (step?.name) {
    case undefined:
      return <PaperList onStep={take} onClose={onClose} />;
    case 'add':
      return <PaperPicker onClose={showList} />;
    case 'replace':
      return <PaperPicker replaced={step.paper} onClose={showList} />;
    case 'withhold': {
      const { id: materialId, name } = step.paper;
      const save = async (deviceIds: string[]): Promise<void> => {
        if (await send({ type: 'materialWithhold', materialId, deviceIds })) showList();
      };
      return (
        <WithholdSheet
          title={t('papers.withholdNamed', { name })}
          withheldFrom={withholdings?.[materialId] ?? []}
          busy={busy}
          onSave={(deviceIds) => void save(deviceIds)}
          onClose={cancel}
        />
      );
    }
    case 'withdraw':
      return (
        <Dialog
          title={t('papers.withdrawNamed', { name: step.paper.name })}
          message={t('papers.withdrawForGood')}
          confirm={{
            look: 'danger',
            label: t('papers.withdraw'),
            busy,
            onPress: () => void withdraw(step.paper),
          }}
          onCancel={cancel}
        />
      );
  }
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
