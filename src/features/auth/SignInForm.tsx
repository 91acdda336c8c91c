import { useState } from 'react';

import { useSession } from '~/services/useSession';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInForm({ onSignedIn }: { onSignedIn: () => void }) {
  const { user } = useSession();
  const [email, setEmail] = useState(user?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) {
    return (
      <CodeStep email={email} onSignedIn={onSignedIn} onChangeEmail={() => setIsCodeSent(false)} />
    );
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
