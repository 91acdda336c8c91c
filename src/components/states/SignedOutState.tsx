import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../Icon';
import { EmptyState } from './EmptyState';

/** `message` says what an account makes possible on this screen. */
export function SignedOutState({ icon, message }: { icon: IconName; message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title={t('common.signInTitle')}
      message={message}
      action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
