import { useMemo } from 'react';
import { View } from 'react-native';

import { MAX_MARKER_COUNT, type MapMarker, type MapSource } from '~/adapters/map/types';
import { useAdapters } from '~/hooks/useAdapters';
import { useLanguage } from '~/hooks/useLanguage';
import { NO_FEATURES } from '~/lib/geoJson';
import type { LngLat } from '~/lib/mercator';
import { useTheme } from '~/theme/ThemeProvider';
import { FONT_SIZES } from '~/theme/typography';

import { buildBaseSources, hideSources } from './base/baseSources';
import { buildGrid, GRID_MIN_ZOOM } from './base/grid';
import { PlaceLabel } from './base/PlaceLabel';
import { listBundledLabels, placeLabels, type MapLabel, type ScreenBox } from './base/placeLabels';
import { ScaleBar } from './base/ScaleBar';
import { useMapColors } from './base/useMapColors';
import { useStateOutlines } from './base/useStateOutlines';
import { useStyleUrl } from './base/useStyleUrl';
import type { MapViewport } from './useMapViewport';

/** From this zoom the hosted style names towns and villages itself. */
const HOSTED_LABEL_MIN_ZOOM = 8;

interface BaseMapProps {
  viewport: MapViewport;
  accessibilityLabel: string;
  /** Bottom to top. Keep the list constant and empty a source's `data` to hide it. */
  sources?: MapSource[];
  markers?: MapMarker[];
  /** Names of features, most important first. Those that do not fit are left out. */
  labels?: MapLabel[];
  /** Parts of the screen that place names keep clear of. */
  obstacles?: ScreenBox[];
  isInteractive?: boolean;
  /** The height of a toolbar that covers the bottom edge. */
  bottomInset?: number;
  onPress?: (position: LngLat) => void;
}

/** The themed map with place names in the user's language. It fills its parent. */
export function BaseMap({
  viewport,
  sources = [],
  markers = [],
  labels = [],
  obstacles = [],
  isInteractive = true,
  bottomInset = 0,
  ...props
}: BaseMapProps) {
  const { MapView } = useAdapters().map;
  const { textScale } = useTheme();
  const language = useLanguage();
  const colors = useMapColors();
  const states = useStateOutlines();
  const { camera, size, bounds } = viewport;
  const styleUrl = useStyleUrl(camera.center);
  const baseSources = useMemo(() => buildBaseSources(colors, states), [colors, states]);
  const hasGrid = styleUrl === null && camera.zoom >= GRID_MIN_ZOOM;
  const gridSource = useMemo(
    (): MapSource => ({
      id: 'grid',
      data: hasGrid ? buildGrid(bounds) : NO_FEATURES,
      layers: [
        {
          id: 'grid',
          type: 'line',
          paint: { lineColor: colors.border, lineWidth: 0.7, lineOpacity: 0.35 },
        },
      ],
    }),
    [hasGrid, bounds, colors],
  );

  const hasHostedLabels = styleUrl !== null && camera.zoom >= HOSTED_LABEL_MIN_ZOOM;
  const bundledLabels = hasHostedLabels ? [] : listBundledLabels(language, camera.zoom);
  const labelMarkers = placeLabels([...bundledLabels, ...labels], {
    camera,
    size,
    obstacles,
    fontSize: FONT_SIZES.caption * Math.max(1, textScale),
    maxCount: MAX_MARKER_COUNT - markers.length,
  }).map((label) => ({ ...label, content: <PlaceLabel label={label} /> }));

  return (
    <View
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: colors.sea }}
      onLayout={({ nativeEvent: { layout } }) => viewport.onResize(layout)}
    >
      <MapView
        {...props}
        camera={viewport.requestedCamera}
        styleUrl={styleUrl}
        backgroundColor={colors.sea}
        sources={[...(styleUrl ? hideSources(baseSources) : baseSources), gridSource, ...sources]}
        markers={[...labelMarkers, ...markers]}
        isInteractive={isInteractive}
        bottomInset={bottomInset}
        onCameraChange={viewport.onCameraChange}
      />
      {hasGrid && <ScaleBar viewport={viewport} bottomInset={bottomInset} />}
    </View>
  );
}
