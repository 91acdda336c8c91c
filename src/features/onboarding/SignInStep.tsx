import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { EmptyState } from '~/components/states/EmptyState';
import { SignInForm } from '~/features/auth/SignInForm';
import { useSession } from '~/services/useSession';

import { StepFooter } from './StepFooter';

export function SignInStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { status } = useSession();

  if (status === 'signedIn') {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title={t('auth.signedIn')}
        action={{ label: t('common.continue'), onPress: onDone }}
      />
    );
  }
  return (
    <>
      <ScrollContent className="px-5 pt-6">
        <SignInForm onSignedIn={onDone} />
      </ScrollContent>
      <StepFooter>
        <Button variant="plain" label={t('onboarding.skipSignIn')} onPress={onDone} />
      </StepFooter>
    </>
  );
}
