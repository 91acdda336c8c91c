import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { getErrorMessage } from '~/api/getErrorMessage';
import { Button } from '~/components/Button';
import { Icon } from '~/components/Icon';
import { Notice } from '~/components/Notice';
import { Spinner } from '~/components/Spinner';
import { Text } from '~/components/Text';
import type { OwnImport } from '~/db/imports';
import { useServices } from '~/services/useServices';

import { hasQueuedUndo } from '../hasQueuedUndo';

export function ImportStatusNotice({ ownImport }: { ownImport: OwnImport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, status, errorCode } = ownImport;
  const isSending = useStore(useServices().syncEngine.senderStore, ({ sendingItems }) =>
    sendingItems.some((item) => item.targetId === id),
  );
  const isUndoQueued = hasQueuedUndo(ownImport);

  if (status === 'synced' || isSending) {
    const sendingKey = isUndoQueued ? 'imports.summary.undoing' : 'imports.summary.sending';
    return (
      <View className="items-center gap-3 pb-3 pt-4">
        <View className="h-16 w-16 items-center justify-center rounded-full bg-brand">
          {status === 'synced' ? (
            <Icon name="checkmark" size={36} tone="on-brand" />
          ) : (
            <Spinner tone="on-brand" />
          )}
        </View>
        <Text role="heading" variant="title" className="text-center">
          {t(status === 'synced' ? 'imports.summary.done' : sendingKey)}
        </Text>
      </View>
    );
  }

  const isFailed = status === 'failed';
  const importTitle = isFailed ? t('imports.summary.failed') : t('imports.summary.waiting');
  const waitingMessage = isUndoQueued ? t('sync.waiting') : t('imports.summary.waitingHint');
  return (
    <Notice
      tone={isFailed ? 'danger' : 'info'}
      icon={isFailed ? 'alert-circle-outline' : 'time-outline'}
      title={isUndoQueued ? t('imports.summary.undoing') : importTitle}
      message={errorCode ? getErrorMessage({ code: errorCode }, t) : waitingMessage}
    >
      {errorCode && (
        <Button
          isCompact
          variant="outline"
          label={t('sync.title')}
          onPress={() => navigation.navigate('SyncQueue')}
        />
      )}
    </Notice>
  );
}
