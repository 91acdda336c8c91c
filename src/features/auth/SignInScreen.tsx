import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { useToast } from '~/components/overlays/ToastProvider';
import { useScreenExit } from '~/hooks/useScreenExit';

import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const showToast = useToast();

  const finishSignIn = () => {
    showToast({ message: t('auth.signedIn') });
    closeScreen();
  };

  return (
    <Screen title={t('common.signIn')}>
      <ScrollContent className="px-5 pt-6">
        <SignInForm onSignedIn={finishSignIn} />
      </ScrollContent>
    </Screen>
  );
}
