import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { BottomBar } from '~/components/layout/BottomBar';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { SignedOutState } from '~/components/states/SignedOutState';
import { useAdapters } from '~/hooks/useAdapters';

import { useDeviceErasure } from './useDeviceErasure';

/** The server refuses a deleted account's token like an expired one, so the user has to decide. */
export function ExpiredSessionState() {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  const eraseDeviceData = useDeviceErasure();
  const erasure = useMutation({
    async mutationFn() {
      const isConfirmed = await dialogs.confirm({
        title: t('accountDeletion.erasePhone'),
        message: t('accountDeletion.phone'),
        confirmLabel: t('common.delete'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      });
      if (isConfirmed) await eraseDeviceData();
    },
  });

  return (
    <>
      <SignedOutState icon="person-outline" message={t('accountDeletion.expired')} />
      <BottomBar>
        <ErrorNotice error={erasure.error} />
        <Button variant="danger" label={t('accountDeletion.erasePhone')} onPress={erasure.mutate} />
      </BottomBar>
    </>
  );
}
