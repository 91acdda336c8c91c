import { useState } from 'react';

import { useBackButton } from '~/hooks/useBackButton';
import { useSession } from '~/services/useSession';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInForm({ onSignedIn }: { onSignedIn: () => void }) {
  const { user } = useSession();
  const [email, setEmail] = useState(user?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const returnToEmailStep = () => setIsCodeSent(false);
  useBackButton(returnToEmailStep, isCodeSent);

  if (isCodeSent) {
    return <CodeStep email={email} onSignedIn={onSignedIn} onChangeEmail={returnToEmailStep} />;
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(recipient) => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}
