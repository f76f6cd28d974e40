import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectFitFiles } from '../../store/librarySlice';
import { SPACE, useColors } from '../../theme';
import { ChoiceMark } from './ChoiceMark';
import type { ChosenFile, RegistrationForm } from './registration';

/** The chosen files in the order of the meeting's tabs. */
export function MaterialOrder({
  control,
}: {
  control: Control<RegistrationForm>;
}): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { field } = useController({ control, name: 'materials' });
  const fitFiles = useAppSelector(selectFitFiles);
  const chosen = field.value;
  if (chosen.length < 2 && chosen.every(({ id }) => fitFiles.has(id))) return null;

  const without = (file: ChosenFile): ChosenFile[] => chosen.filter((other) => other !== file);
  const move = (file: ChosenFile, index: number): void => {
    const others = without(file);
    field.onChange([...others.slice(0, index), file, ...others.slice(index)]);
  };

  return (
    <ScrollView
      style={[styles.panel, { borderColor: colors.fieldBorder }]}
      contentContainerStyle={styles.section}
    >
      <Text size="small" weight="medium">
        {t('host.order')}
      </Text>
      <Card style={styles.card}>
        {chosen.map((file, index) => {
          const name = (fitFiles.get(file.id) ?? file).name.normalize();
          return (
            <View key={file.id} testID="material-chosen" style={styles.line}>
              <ChoiceMark place={index + 1} />
              <View style={styles.name}>
                <Text numberOfLines={2}>{name}</Text>
                {!fitFiles.has(file.id) && (
                  <Text size="small" color="danger">
                    {t('host.noLongerFit')}
                  </Text>
                )}
              </View>
              <Button
                label={t('host.moveUp', { name })}
                icon={ArrowUp}
                iconOnly
                look="plain"
                disabled={index === 0}
                onPress={() => move(file, index - 1)}
              />
              <Button
                label={t('host.moveDown', { name })}
                icon={ArrowDown}
                iconOnly
                look="plain"
                disabled={index === chosen.length - 1}
                onPress={() => move(file, index + 1)}
              />
              <Button
                label={t('host.takeOut', { name })}
                icon={X}
                iconOnly
                look="plain"
                onPress={() => field.onChange(without(file))}
              />
            </View>
          );
        })}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '35%', borderTopWidth: 1 },
  section: { gap: SPACE.xs, paddingVertical: SPACE.sm },
  card: { gap: 0, paddingVertical: SPACE.xs, paddingEnd: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, marginStart: SPACE.md },
});
