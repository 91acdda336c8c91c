import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { IconTile } from '~/components/IconTile';
import { FactRow } from '~/components/lists/FactRow';
import { Text } from '~/components/Text';

import { DetailHeading } from './DetailHeading';

export function ObisDetails({
  occurrence,
  credit,
}: {
  occurrence: Schemas['ObisOccurrence'];
  credit: string;
}) {
  const { t } = useTranslation();
  const { scientificName, eventDate, datasetName, licence } = occurrence;
  return (
    <>
      <DetailHeading
        picture={<IconTile icon="fish-outline" tone="info" size={56} />}
        title={scientificName}
        subtitle={t('map.layers.obis')}
        isItalic
      />
      <View>
        {/* OBIS dates are free text: a year, a day or an interval. */}
        {eventDate !== null && (
          <FactRow label={t('map.date')} value={eventDate.replace(/T[^/]*/g, '')} />
        )}
        {licence !== null && <FactRow label={t('map.licence')} value={licence} />}
      </View>
      {datasetName !== null && (
        <Text variant="small" tone="secondary">
          {t('map.sourceCredit', { source: datasetName })}
        </Text>
      )}
      <Text variant="caption" tone="muted">
        {credit}
      </Text>
    </>
  );
}
