import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SideViewer } from '../../viewer/SideViewer';
import type { Tool, ViewerProps } from '../../viewer/types';
import { Viewer } from '../../viewer/Viewer';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector } from '../../hooks/useStore';
import type { AppState } from '../../store';
import { selectPresents, selectSynced } from '../../store/selectors';
import { SPACE, useColors } from '../../theme';
import { AddPageButton, UndoButton } from './DrawingControls';
import { LeftTabs, MaterialTabs } from './MaterialTabs';
import { selectDocument, selectView } from './roomSelectors';
import { useMarks } from './useMarks';
import { usePictureFirst } from './usePictureFirst';

interface Props {
  tool: Tool;
}

function selectControl(state: AppState): ViewerProps['control'] {
  if (selectPresents(state)) return 'presenter';
  return selectSynced(state) ? 'synced' : 'free';
}

function TabLine({ children }: { children: ReactNode }): ReactElement {
  const { card, border } = useColors();
  return (
    <View style={[styles.tabs, { backgroundColor: card, borderColor: border }]}>{children}</View>
  );
}

function LeftPane({ tool }: Props): ReactElement | null {
  const attendance = useAttendance();
  const [{ view, at }, pageHandle] = usePictureFirst();
  const { materialId, page } = view;
  const document = useAppSelector((state) => selectDocument(state, materialId));
  const control = useAppSelector(selectControl);
  const marks = useMarks({ materialId, page }, tool);
  if (!document) return null;
  return (
    <Viewer
      {...marks}
      document={document}
      view={view}
      pageHandle={pageHandle}
      videoAt={at}
      control={control}
      onChange={(change) => attendance.changeView(change)}
      onReport={(change) => attendance.reportView(change)}
      barExtras={
        <>
          {tool.kind === 'pen' && <UndoButton materialId={materialId} page={page} />}
          {document.kind === 'whiteboard' && (
            <AddPageButton
              onAdded={(added) => attendance.changeView({ materialId, page: added })}
            />
          )}
        </>
      }
    />
  );
}

function RightPane({ tool }: Props): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const attendance = useAttendance();
  const materialId = useAppSelector((state) => {
    const view = selectView(state);
    return view.rightMaterialId ?? view.materialId;
  });
  const page = useAppSelector((state) => selectView(state).rightPage ?? 1);
  const document = useAppSelector((state) => selectDocument(state, materialId));
  const marks = useMarks({ materialId, page }, tool);
  const show = (rightMaterialId: string, rightPage: number): void =>
    attendance.changeView({ rightMaterialId, rightPage });
  if (!document) return null;
  return (
    <View style={[styles.pane, styles.right, { borderColor: colors.border }]}>
      <TabLine>
        <MaterialTabs
          label={t('room.rightMaterials')}
          selectedId={materialId}
          onSelect={(id) => show(id, 1)}
        />
      </TabLine>
      <SideViewer
        {...marks}
        document={document}
        page={page}
        onPageChange={(turnedTo) => show(materialId, turnedTo)}
        barExtras={
          <>
            {tool.kind === 'pen' && <UndoButton materialId={materialId} page={page} />}
            {document.kind === 'whiteboard' && (
              <AddPageButton onAdded={(added) => show(materialId, added)} />
            )}
          </>
        }
      />
    </View>
  );
}

/** Each pane reads the view for itself, so that a page turn renders little else. */
export function Panes(props: Props): ReactElement {
  const isSplit = useAppSelector((state) => selectView(state).split);
  return (
    <View style={styles.panes}>
      <View style={styles.pane}>
        {isSplit && (
          <TabLine>
            <LeftTabs />
          </TabLine>
        )}
        <LeftPane {...props} />
      </View>
      {isSplit && <RightPane tool={props.tool} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1, minWidth: 0 },
  right: { borderStartWidth: 2 },
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
  },
});
