import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { EmptyState } from '~/components/states/EmptyState';
import { SignedOutState } from '~/components/states/SignedOutState';
import { useSession } from '~/services/useSession';

type Props = {
  title: string;
  /** Says what curators do on this screen. Defaults to the content editor's text. */
  message?: string;
  children: ReactNode;
};

/** Replaces a curators' screen for everyone else. The server enforces the role itself. */
export function CuratorGate({ title, message, children }: Props) {
  const { t } = useTranslation();
  const { status, isCurator } = useSession();
  const isSignedIn = status === 'signedIn';
  if (isSignedIn && isCurator) return children;

  const explanation = message ?? t('curation.curatorsOnlyMessage');
  return (
    <Screen title={title}>
      {isSignedIn ? (
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title={t('curation.curatorsOnlyTitle')}
          message={explanation}
        />
      ) : (
        <SignedOutState icon="lock-closed-outline" message={explanation} />
      )}
    </Screen>
  );
}
