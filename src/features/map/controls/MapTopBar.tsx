import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import { Text } from '~/components/Text';
import { useBackButton } from '~/hooks/useBackButton';
import { FLOATING_SHADOW } from '~/theme/colors';

import { MapToolButton, type MapTool } from './MapToolButton';

interface MapTopBarProps {
  /** The name of the highlighted area. */
  areaName: string | undefined;
  onClearArea: () => void;
  tools: MapTool[];
  /** Shown under the search field while the tools are closed. */
  children: ReactNode;
}

export function MapTopBar({ areaName, onClearArea, tools, children }: MapTopBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [areToolsOpen, setAreToolsOpen] = useState(false);
  const closeTools = () => setAreToolsOpen(false);
  useBackButton(closeTools, areToolsOpen);

  return (
    <View pointerEvents="box-none" className="absolute inset-0 gap-1 pt-3">
      {areToolsOpen && (
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={closeTools} />
      )}
      <View pointerEvents="box-none" className="flex-row items-center gap-2 px-4">
        <View
          className="flex-1 flex-row items-center rounded-full border border-outline bg-surface"
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          <Pressable
            role="button"
            className="min-h-11 flex-1 flex-row items-center gap-2.5 rounded-full px-3.5 active:opacity-60"
            onPress={() => {
              closeTools();
              navigation.navigate('MapPlaceSearch');
            }}
          >
            <Icon name="search" tone="brand" />
            <Text tone={areaName ? 'primary' : 'muted'} numberOfLines={1} className="flex-1">
              {areaName ?? t('map.searchPlace')}
            </Text>
          </Pressable>
          {areaName !== undefined && (
            <IconButton icon="close" label={t('common.clear')} onPress={onClearArea} />
          )}
        </View>
        <IconButton
          variant="floating"
          icon={areToolsOpen ? 'close' : 'ellipsis-horizontal'}
          label={t(areToolsOpen ? 'common.close' : 'map.tools')}
          onPress={() => setAreToolsOpen(!areToolsOpen)}
        />
      </View>
      {areToolsOpen ? (
        <View pointerEvents="box-none" className="items-end gap-2 px-4 pt-1">
          {tools.map((tool) => (
            <MapToolButton
              key={tool.label}
              {...tool}
              onPress={() => {
                closeTools();
                tool.onPress();
              }}
            />
          ))}
        </View>
      ) : (
        children
      )}
    </View>
  );
}
