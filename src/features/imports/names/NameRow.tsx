import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/Icon';
import { Card } from '~/components/layout/Card';
import { RedListBadge } from '~/components/RedListBadge';
import { TaxonThumbnail } from '~/components/TaxonThumbnail';
import { Text } from '~/components/Text';
import { useLanguage } from '~/hooks/useLanguage';
import { getSpeciesName } from '~/lib/species';

import type { MatchedSpecies } from './matchNames';

type Props = {
  name: string;
  rowCount: number;
  species: MatchedSpecies | undefined;
  onPress?: () => void;
};

/** A name as the file writes it, with the species that its rows will get. */
export function NameRow({ name, rowCount, species, onPress }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 p-2.5">
      <TaxonThumbnail group={species?.group ?? null} size={48} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        {species && (
          <Text variant="small" tone="brand" numberOfLines={1}>
            {getSpeciesName(species, language)}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {t('imports.rowCount', { count: rowCount })}
        </Text>
      </View>
      {species && species.status !== 'NE' && <RedListBadge status={species.status} />}
      {onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Card>
  );
}
