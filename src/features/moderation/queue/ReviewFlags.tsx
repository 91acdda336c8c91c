import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';

import { formatFlagReason } from '../flagReasons';

export function ReviewFlags({ flags }: { flags: Schemas['Flag'][] }) {
  const { t } = useTranslation();
  // Flags are deleted with their authors' accounts.
  if (flags.length === 0) return null;

  return (
    <View className="gap-2 rounded-xl bg-warning-soft p-3">
      {flags.map(({ reason, note, role }, index) => (
        <View key={index} className="flex-row gap-2">
          <View className="pt-0.5">
            <Icon name="flag" size={16} tone="warning" />
          </View>
          <View className="flex-1">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
              <Text variant="small" weight="semibold" className="shrink">
                {formatFlagReason(reason, t)}
              </Text>
              <Text variant="caption" tone="secondary">
                {t(`moderation.roles.${role}`)}
              </Text>
            </View>
            {note !== '' && (
              <Text variant="small" tone="secondary">
                {note}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
