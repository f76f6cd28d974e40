import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { LeaveDialog } from '../../components/LeaveDialog';
import { Notice } from '../../components/Notice';
import { Stage } from '../../components/Stage';
import { useAppSelector } from '../../hooks/useStore';
import { shortened } from '../../i18n/shortened';
import { selectOpenVote } from '../../store/selectors';
import { BreakStrip } from '../room/Break';
import { JoinCode } from './JoinCode';
import { ProjectedPane } from './ProjectedPane';
import { ProjectedResult } from './ProjectedResult';
import { ProjectorOptions } from './ProjectorOptions';

/** The room as a wall shows it: whatever the presenter shows, and nothing to operate. */
export function ProjectorScreen(): ReactElement {
  const { t } = useTranslation();
  const isSplit = useAppSelector(({ room }) => room.shared.view.split);
  const subject = useAppSelector((state) => selectOpenVote(state)?.subject);
  const [showsCode, setShowsCode] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  return (
    <Stage overlays={isLeaving && <LeaveDialog onCancel={() => setLeaving(false)} />}>
      <ConnectionStrip />
      <BreakStrip />
      {subject !== undefined && (
        <Notice
          strip
          tone="accent"
          text={t('tools.vote.isOpen', { subject: shortened(subject) })}
        />
      )}
      <View style={styles.wall}>
        <ProjectedPane side="left" />
        {isSplit && <ProjectedPane side="right" />}
        {showsCode && <JoinCode />}
        <ProjectedResult />
        <ProjectorOptions
          showsCode={showsCode}
          onShowsCode={setShowsCode}
          onLeave={() => setLeaving(true)}
        />
      </View>
    </Stage>
  );
}

const styles = StyleSheet.create({ wall: { flex: 1, flexDirection: 'row' } });
