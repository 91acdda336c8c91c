import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { SignedOutState } from '~/components/states/SignedOutState';
import { useSession } from '~/services/useSession';

import { ImportFlow } from './ImportFlow';

export function ImportScreen({ route }: StaticScreenProps<{ projectId?: string } | undefined>) {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Screen title={t('imports.title')}>
      {user ? (
        <ImportFlow key={user.id} projectId={route.params?.projectId ?? null} />
      ) : (
        <SignedOutState icon="document-attach-outline" message={t('imports.signInMessage')} />
      )}
    </Screen>
  );
}
