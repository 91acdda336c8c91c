import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { useToast } from '~/components/overlays/ToastProvider';
import { useAdapters } from '~/hooks/useAdapters';
import { useServices } from '~/services/useServices';

/** Returns a function that signs out, erases the account's data on this phone and opens the map. */
export function useDeviceErasure(): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { files } = useAdapters();
  const { session } = useServices();

  return async () => {
    await session.eraseAccount();
    await files.deleteCacheFiles();
    await Image.clearDiskCache();
    showToast({ message: t('accountDeletion.done') });
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  };
}
