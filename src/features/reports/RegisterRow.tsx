import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Card } from '~/components/layout/Card';
import { FactRow } from '~/components/lists/FactRow';
import { SpeciesRow } from '~/features/species/SpeciesRow';
import { useFormat } from '~/hooks/useFormat';

import { formatSeasons } from './document/buildRegisterDocument';
import { useDocumentLocale } from './document/useDocumentLocale';

export function RegisterRow({ entry }: { entry: Schemas['SpeciesRegister']['entries'][number] }) {
  const navigation = useNavigation();
  const locale = useDocumentLocale();
  const { formatDate } = useFormat();
  const { t } = locale;
  const { species } = entry;
  return (
    <Card className="mx-3 mt-2">
      <SpeciesRow
        isCompact
        species={species}
        onPress={() => navigation.navigate('SpeciesDetail', { speciesId: species.id })}
      />
      <View className="gap-0.5 px-4 py-2">
        <FactRow
          label={t('reports.register.seasons')}
          value={formatSeasons(entry.seasons, locale)}
        />
        <FactRow
          label={t('reports.register.firstRecord')}
          value={formatDate(entry.firstObservedOn)}
        />
        <FactRow
          label={t('reports.register.lastRecord')}
          value={formatDate(entry.lastObservedOn)}
        />
      </View>
    </Card>
  );
}
