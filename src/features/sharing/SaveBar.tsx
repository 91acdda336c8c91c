import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { Icon } from '~/components/Icon';
import { BottomBar } from '~/components/layout/BottomBar';
import { Text } from '~/components/Text';

import { SHARING_ICONS, type SharingSettings } from './sharingSettings';

type Props = {
  sharing: SharingSettings['sharing'];
  isObscured: boolean;
  isBusy: boolean;
  onSave: () => void;
};

/** States the audience beside Save, since the sharing fields can be scrolled out of view. */
export function SaveBar({ sharing, isObscured, isBusy, onSave }: Props) {
  const { t } = useTranslation();
  return (
    <BottomBar className="flex-row items-center gap-3 px-4 py-3">
      <View accessible className="flex-1 flex-row items-center gap-2.5">
        <Icon name={SHARING_ICONS[sharing]} size={22} tone="muted" />
        <View className="flex-1">
          <Text variant="small" weight="semibold" numberOfLines={2}>
            {t(`observations.sharing.${sharing}Summary`)}
          </Text>
          {isObscured && sharing !== 'private' && (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {t('observations.obscured.short')}
            </Text>
          )}
        </View>
      </View>
      <Button
        icon="checkmark"
        label={t('common.save')}
        isLoading={isBusy}
        onPress={onSave}
        className="min-w-[38%] max-w-[50%]"
      />
    </BottomBar>
  );
}
