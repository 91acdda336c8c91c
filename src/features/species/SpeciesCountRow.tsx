import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '~/components/Text';
import { useFormat } from '~/hooks/useFormat';
import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';

import { SpeciesRow } from './SpeciesRow';

type Props = {
  species: ComponentProps<typeof SpeciesRow>['species'] & { id: string };
  recordCount: number;
  isCompact?: boolean;
};

/** A species and its number of records. A tap opens the species. */
export function SpeciesCountRow({ species, recordCount, isCompact }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const isNarrow = useIsNarrowLayout();
  return (
    <SpeciesRow
      species={species}
      isCompact={isCompact}
      hidesThumbnail={isNarrow}
      trailing={
        <Text
          aria-label={t('projects.recordCount', { count: recordCount })}
          weight="semibold"
          className="min-w-7 text-right"
        >
          {formatNumber(recordCount)}
        </Text>
      }
      onPress={() => navigation.navigate('SpeciesDetail', { speciesId: species.id })}
    />
  );
}
