import { debounce } from 'es-toolkit/function/debounce';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Actions } from '../../components/Actions';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { SPACE } from '../../theme';

const RESTS_AFTER_MS = 8_000;

interface Props {
  showsCode: boolean;
  onShowsCode: (showsCode: boolean) => void;
  onLeave: () => void;
}

/**
 * Lies over the wall and takes every touch. As in a video player, its buttons fade until someone
 * at the screen moves a pointer, taps, or reaches them with a key or a screen reader.
 */
export function ProjectorOptions({ showsCode, onShowsCode, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const seats = useAppSelector(({ room }) => room.meeting?.limits.devices);
  const [isAwake, setAwake] = useState(true);
  const rest = useMemo(() => debounce(() => setAwake(false), RESTS_AFTER_MS), []);
  useEffect(() => {
    rest();
    return rest.cancel;
  }, [rest]);
  const wake = (): void => {
    setAwake(true);
    rest();
  };
  return (
    <View onPointerMove={wake} onTouchStart={wake} style={[StyleSheet.absoluteFill, styles.layer]}>
      <View testID="screen-options" style={[styles.options, !isAwake && styles.faded]}>
        <Card>
          <Text size="small" centered>
            {t('join.screen.takesSeat', { seats })}
          </Text>
          <Actions centered>
            <Button label={t('common.leave')} onFocus={wake} onPress={onLeave} />
            <Button
              look="primary"
              label={t(showsCode ? 'join.screen.hideCode' : 'join.screen.showCode')}
              onFocus={wake}
              onPress={() => onShowsCode(!showsCode)}
            />
          </Actions>
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'flex-start', justifyContent: 'flex-end', padding: SPACE.lg },
  options: { maxWidth: '100%' },
  faded: { opacity: 0 },
});
