import { Alert, Linking } from 'react-native';

import { assertWebUrl } from './assertWebUrl';
import type { ConfirmOptions, Dialogs } from './types';

function confirm(options: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      options.title,
      options.message,
      [
        { text: options.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: options.confirmLabel,
          style: options.isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export function createNativeDialogs(): Dialogs {
  return {
    confirm,
    openAppSettings: () => Linking.openSettings(),
    async openUrl(url) {
      assertWebUrl(url);
      await Linking.openURL(url);
    },
  };
}
