import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { warnBeforeUnload } from '../../platform/system/unloadWarning';

/** Holds back every way of leaving a form that was filled in, and returns the dialog that asks. */
export function useDiscardQuestion(filledIn: boolean): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  // Once the form has gone on to a meeting, it may be removed without a word.
  const guarded = useIsFocused() && filledIn;
  usePreventRemove(guarded, ({ data }) => setLeaving(data.action));
  useEffect(() => (filledIn ? warnBeforeUnload() : undefined), [filledIn]);

  if (!leaving) return null;
  return (
    <Dialog
      title={t('host.discard.title')}
      message={t('host.discard.message')}
      cancelLabel={t('host.discard.keep')}
      onCancel={() => setLeaving(null)}
      confirm={{
        label: t('host.discard.confirm'),
        look: 'danger',
        onPress: () => navigation.dispatch(leaving),
      }}
    />
  );
}
