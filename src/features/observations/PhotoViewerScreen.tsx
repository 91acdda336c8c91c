import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '~/components/IconButton';
import { useBottomSpacing } from '~/components/layout/useBottomSpacing';

import { PhotoPager, type CreditedPhoto } from './photos/PhotoPager';
import { ZoomablePhoto } from './photos/ZoomablePhoto';

type Props = StaticScreenProps<{ photos: CreditedPhoto[]; initialIndex: number }>;

export function PhotoViewerScreen({ route: { params } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottomInset } = useBottomSpacing();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <View
      className="flex-1 overflow-hidden bg-backdrop"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <PhotoPager
        photos={params.photos}
        height={height - bottomInset}
        creditLineCount={4}
        initialIndex={params.initialIndex}
        isScrollEnabled={!isZoomed}
        renderPhoto={(photo, index) => (
          <ZoomablePhoto
            photo={photo}
            label={t('observations.photos.photo', {
              number: index + 1,
              total: params.photos.length,
            })}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      <View className="absolute left-3 top-3">
        <IconButton
          variant="scrim"
          icon="close"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </View>
    </View>
  );
}
