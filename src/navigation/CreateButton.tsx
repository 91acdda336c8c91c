import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '~/components/Icon';
import { ActionSheet, type Action } from '~/components/overlays/ActionSheet';
import { useAdapters } from '~/hooks/useAdapters';
import { FLOATING_SHADOW } from '~/theme/colors';

const LONG_PRESS_DELAY_MS = 350;

/** The raised centre button. A tap starts an observation; a long press offers every kind of record. */
export function CreateButton() {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openObservationForm = () => navigation.navigate('ObservationForm');
  const openSheet = () => {
    device.playHaptic('impact');
    setIsSheetOpen(true);
  };
  const actions: Action[] = [
    { label: t('navigation.newObservation'), icon: 'camera-outline', onPress: openObservationForm },
    {
      label: t('navigation.newAnnotation'),
      icon: 'shapes-outline',
      onPress: () => navigation.navigate('Annotate'),
    },
    {
      label: t('imports.title'),
      icon: 'document-attach-outline',
      onPress: () => navigation.navigate('Import'),
    },
  ];

  return (
    <View className="w-16 items-center">
      <Pressable
        role="button"
        aria-label={t('navigation.newObservation')}
        accessibilityActions={[{ name: 'longpress', label: t('common.more') }]}
        onAccessibilityAction={openSheet}
        onPress={openObservationForm}
        onLongPress={openSheet}
        delayLongPress={LONG_PRESS_DELAY_MS}
        className="-mt-3 h-14 w-14 items-center justify-center rounded-full bg-brand active:bg-brand-pressed"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        <Icon name="add" size={32} tone="on-brand" />
      </Pressable>
      <ActionSheet
        title={t('navigation.createTitle')}
        actions={actions}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
