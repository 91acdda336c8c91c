import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwitchRow } from '~/components/lists/SwitchRow';
import { Sheet, type SheetProps } from '~/components/overlays/Sheet';
import { Text } from '~/components/Text';

import { LegendSwatch } from './LegendSwatch';
import { LAYER_NAMES, type LayerName, type LayerSwitches } from './useLayerSwitches';

interface LayerSheetProps extends SheetProps {
  switches: LayerSwitches;
  /** The species whose range is drawn. Without one the range layer reads as off. */
  speciesName: string | undefined;
  onSwitch: (layer: LayerName, isOn: boolean) => void;
}

const LEGEND_LABEL_KEYS = [
  ['cluster', 'map.layers.cluster'],
  ['record', 'map.layers.record'],
  ['obscured', 'map.obscured'],
  ['unsent', 'map.unsent'],
] as const;

export function LayerSheet({ switches, speciesName, onSwitch, ...sheet }: LayerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('map.layers.title')}>
      {LAYER_NAMES.map((layer) => (
        <SwitchRow
          key={layer}
          label={t(`map.layers.${layer}`)}
          description={layer === 'range' ? (speciesName ?? t('map.layers.rangeHint')) : undefined}
          leading={<LegendSwatch name={layer} />}
          value={switches[layer] && (layer !== 'range' || speciesName !== undefined)}
          onChange={(isOn) => onSwitch(layer, isOn)}
        />
      ))}
      <View className="gap-2 px-4 pt-4">
        <Text role="heading" variant="small" weight="semibold" tone="muted">
          {t('map.layers.legend')}
        </Text>
        {LEGEND_LABEL_KEYS.map(([swatch, labelKey]) => (
          <View key={swatch} className="flex-row items-center gap-4 pl-1">
            <LegendSwatch name={swatch} size={32} />
            <Text variant="small" tone="secondary" className="flex-1">
              {t(labelKey)}
            </Text>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
