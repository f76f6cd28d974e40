import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Dialog } from '../../../components/Dialog';
import { notify } from '../../../components/notify';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { usePdf } from '../../../hooks/useDocuments';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import { findChanged } from '../../../store/findSlice';
import { SPACE } from '../../../theme';

/** A comment's text, or the question before a web link. It goes when its paper does. */
export function OpenedSheet(): ReactElement | null {
  const { t } = useTranslation();
  const store = useAppStore();
  const opened = useAppSelector(({ find }) => find.opened);
  const pdf = usePdf(opened?.uri);
  const close = (): void => void store.dispatch(findChanged({ opened: null }));
  const isOrphaned = opened !== null && !pdf;
  const onOrphaned = useEffectEvent(close);
  useEffect(() => void (isOrphaned && onOrphaned()), [isOrphaned]);
  if (!opened || !pdf) return null;

  if (opened.kind === 'web') {
    const open = (): void => {
      Linking.openURL(opened.url).catch(() => notify(t('find.link.failed'), 'danger'));
      close();
    };
    return (
      <Dialog
        title={t('find.link.question')}
        message={t('find.link.hint')}
        confirm={{ label: t('find.link.open'), onPress: open }}
        onCancel={close}
      >
        <Text selectable weight="medium">
          {opened.url}
        </Text>
      </Dialog>
    );
  }
  return (
    <Sheet title={t('find.comment')} onClose={close}>
      {pdf
        .contentOf(opened.page)
        ?.comments[opened.index]?.remarks.map(({ author, text }, index) => (
          <View key={index} style={styles.remark}>
            {author !== '' && (
              <Text size="small" weight="semibold" color="muted">
                {author}
              </Text>
            )}
            <Text>{text}</Text>
          </View>
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ remark: { gap: SPACE.xs } });
