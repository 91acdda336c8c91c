import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { PhotoCaption } from '~/components/PhotoCaption';
import type { RecordPhoto } from '~/db/recordTypes';

export interface CreditedPhoto extends RecordPhoto {
  credit?: string | null;
}

type Props = {
  photos: CreditedPhoto[];
  height: number;
  initialIndex?: number;
  isScrollEnabled?: boolean;
  creditLineCount: number;
  renderPhoto: (photo: CreditedPhoto, index: number) => ReactElement;
};

/** Shows one photo per page, as wide as the window. */
export function PhotoPager({
  photos,
  height,
  creditLineCount,
  initialIndex = 0,
  isScrollEnabled = true,
  renderPhoto,
}: Props) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  // An edit can remove the photo that was showing.
  const currentIndex = Math.min(scrolledIndex, photos.length - 1);
  const credit = photos[currentIndex]?.credit;

  return (
    <View style={{ height }}>
      <FlatList
        horizontal
        pagingEnabled
        tabIndex={0}
        scrollEnabled={isScrollEnabled}
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={initialIndex}
        keyExtractor={(photo) => photo.path ?? photo.key ?? ''}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        onScroll={(event) =>
          setScrolledIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <View style={{ width, height }}>{renderPhoto(item, index)}</View>
        )}
      />
      <View pointerEvents="none" className="absolute inset-x-3 bottom-3 flex-row items-end gap-2">
        <View className="flex-1 items-start">
          {credit ? (
            <PhotoCaption
              text={t('observations.photos.credit', { credit })}
              lineCount={creditLineCount}
            />
          ) : null}
        </View>
        {photos.length > 1 && (
          <PhotoCaption
            text={t('observations.photos.position', {
              number: currentIndex + 1,
              total: photos.length,
            })}
          />
        )}
      </View>
    </View>
  );
}
