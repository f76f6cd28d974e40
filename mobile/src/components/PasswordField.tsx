import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <Button
          label={t(shown ? 'host.hide' : 'host.show')}
          icon={shown ? EyeOff : Eye}
          iconOnly
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
