import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { notify } from '../../components/notify';
import { i18n } from '../../i18n';
import type { Routes } from '../../navigation/routes';
import { takeUp } from './preparedMeetings';
import type { RegistrationForm } from './registration';

/** Opens Register, filled in, where it would stand after Home and the Library. */
export function useTakeUp(): (form: Partial<RegistrationForm>) => void {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const routes = (['Home', 'Library', 'Register'] as const).map((name) => ({ name }));
  return (form) =>
    void takeUp(form).then(
      () => navigation.reset({ index: routes.length - 1, routes }),
      () => notify(i18n.t('clerk.prepared.failed'), 'danger'),
    );
}
