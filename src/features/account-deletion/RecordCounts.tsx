import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Icon, type IconName } from '~/components/Icon';
import { Text } from '~/components/Text';

type LineProps = { text: string; icon?: IconName; isKept?: boolean };

export function ConsequenceLine({ text, icon = 'trash-outline', isKept = false }: LineProps) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={20} tone={isKept ? 'brand' : 'danger'} />
      <Text variant="small" tone="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function RecordCounts({ removedCount, anonymisedCount }: Schemas['DeletionRecordCounts']) {
  const { t } = useTranslation();
  return (
    <>
      {removedCount > 0 && (
        <ConsequenceLine text={t('accountDeletion.removedRecords', { count: removedCount })} />
      )}
      {anonymisedCount > 0 && (
        <ConsequenceLine
          isKept
          icon="earth-outline"
          text={t('accountDeletion.keptRecords', { count: anonymisedCount })}
        />
      )}
      {removedCount + anonymisedCount === 0 && (
        <Text variant="small" tone="muted">
          {t('accountDeletion.noRecords')}
        </Text>
      )}
    </>
  );
}
