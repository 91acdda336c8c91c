import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { Notice } from '~/components/Notice';
import { Text } from '~/components/Text';

import { LegendSwatch } from '../layers/LegendSwatch';
import type { MapAnnotation } from '../mapItems';
import { DetailHeading } from './DetailHeading';

export function AnnotationDetails({
  annotation,
  onClose,
}: {
  annotation: MapAnnotation;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, note, category, isObscured } = annotation;
  const categoryName = t(`annotations.category.${category}`);

  return (
    <>
      <DetailHeading
        picture={<LegendSwatch name="annotations" size={56} />}
        title={title ?? categoryName}
        subtitle={title ? categoryName : t('annotations.detailTitle')}
      />
      {note ? (
        <Text tone="secondary" numberOfLines={4}>
          {note}
        </Text>
      ) : null}
      {isObscured && (
        <Notice icon="eye-off-outline" title={t('map.obscured')} message={t('map.obscuredHint')} />
      )}
      <Button
        label={t('map.open')}
        onPress={() => {
          onClose();
          navigation.navigate('AnnotationDetail', { annotationId: id });
        }}
      />
    </>
  );
}
