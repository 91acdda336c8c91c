import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { SignedOutState } from '~/components/states/SignedOutState';
import { useSession } from '~/services/useSession';

import { ProjectList } from './list/ProjectList';

export function ProjectsScreen() {
  const { t } = useTranslation();
  const { status } = useSession();
  return (
    <Screen title={t('projects.title')}>
      {status === 'signedIn' ? (
        <ProjectList />
      ) : (
        <SignedOutState icon="people-outline" message={t('projects.signedOut')} />
      )}
    </Screen>
  );
}
