import Mapbox from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Circle } from 'react-native-svg';

import { createNativeMap } from './createNativeMap';
import type { MapboxConfig } from './mapboxConfig';
import type { MapSource, MapViewProps } from './types';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const mockComponent = (testID: string) => (props: object) =>
    createElement('View', { ...props, testID });
  function Camera({ ref }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
    return null;
  }
  const names = ['MapView', 'ShapeSource', 'CircleLayer', 'MarkerView', 'PointAnnotation'];
  const components = Object.fromEntries(names.map((name) => [name, mockComponent(name)]));
  return { __esModule: true, default: { ...components, Camera, setAccessToken: jest.fn() } };
});

const CONFIG: MapboxConfig = { accessToken: 'pk.test', lightStyleUrl: 'mapbox://styles/a/light' };

function buildSource(onFeaturePress: MapSource['onFeaturePress']): MapSource {
  const geometry = { type: 'Point' as const, coordinates: [77, 10] };
  return {
    id: 'records',
    data: {
      type: 'FeatureCollection',
      features: [{ type: 'Feature', geometry, properties: { id: 'r1' } }],
    },
    layers: [
      {
        id: 'points',
        type: 'circle',
        paint: { circleColor: 'red', circleRadius: 5, circleOpacity: 1 },
      },
    ],
    onFeaturePress,
  };
}

async function renderMap(overrides: Partial<MapViewProps> = {}, config = CONFIG) {
  const { MapView } = createNativeMap(config);
  const props: MapViewProps = {
    camera: { center: [77, 10], zoom: 8 },
    styleUrl: null,
    backgroundColor: 'blue',
    sources: [],
    markers: [],
    isInteractive: true,
    bottomInset: 0,
    accessibilityLabel: 'Map',
    onCameraChange: jest.fn(),
    ...overrides,
  };
  render(<MapView {...props} />);
  await act(async () => undefined);
  return {
    update: (changes: Partial<MapViewProps>) =>
      screen.rerender(<MapView {...props} {...changes} />),
  };
}

beforeEach(() => {
  mockSetCamera.mockClear();
  jest.mocked(Mapbox.setAccessToken).mockReset().mockResolvedValue('pk.test');
});

afterEach(() => jest.useRealTimers());

test('no Mapbox view exists until the access token is set', async () => {
  jest.mocked(Mapbox.setAccessToken).mockReturnValue(new Promise(() => undefined));
  await renderMap();
  expect(screen.queryByTestId('MapView')).toBeNull();
});

test('without a token the fallback draws pressable features and Mapbox is never called', async () => {
  const onFeaturePress = jest.fn();
  await renderMap({ sources: [buildSource(onFeaturePress)] }, {});
  fireEvent.press(screen.UNSAFE_getByType(Circle));
  expect(onFeaturePress).toHaveBeenCalledWith('r1');
  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
});

test('without a token the fallback reports a requested camera', async () => {
  const onCameraChange = jest.fn();
  const camera: MapViewProps['camera'] = { center: [93, 26], zoom: 10 };
  const { update } = await renderMap({ onCameraChange }, {});
  update({ camera });
  expect(onCameraChange).toHaveBeenLastCalledWith(camera);
});

test('a style URL without a token gives no hosted style', () => {
  expect(createNativeMap({ ...CONFIG, accessToken: '' }).styleUrls).toBeNull();
});

test('the local style needs no tiles or glyphs', async () => {
  await renderMap();
  const { styleJSON, styleURL } = screen.getByTestId('MapView').props;
  expect(styleURL).toBeUndefined();
  expect(JSON.parse(styleJSON)).toEqual({
    version: 8,
    sources: {},
    layers: [expect.objectContaining({ type: 'background' })],
  });
});

test('the logo and attribution stay above a toolbar', async () => {
  await renderMap({ bottomInset: 100 });
  expect(screen.getByTestId('MapView').props).toMatchObject({
    logoEnabled: true,
    attributionEnabled: true,
    logoPosition: { bottom: 108 },
    attributionPosition: { bottom: 108 },
  });
});

test('the camera moves for a new camera object only', async () => {
  const { update } = await renderMap();
  update({ backgroundColor: 'green' });
  update({ camera: { center: [93, 26], zoom: 10 } });
  expect(mockSetCamera.mock.calls).toEqual([
    [expect.objectContaining({ centerCoordinate: [93, 26], zoomLevel: 10 })],
  ]);
});

test('a camera movement is reported once, at rest', async () => {
  const onCameraChange = jest.fn();
  await renderMap({ onCameraChange });
  jest.useFakeTimers();
  for (const zoom of [8, 9]) {
    fireEvent(screen.getByTestId('MapView'), 'cameraChanged', {
      properties: { center: [77, 10], zoom },
    });
  }
  jest.runOnlyPendingTimers();
  expect(onCameraChange.mock.calls).toEqual([[{ center: [77, 10], zoom: 9 }]]);
});

test('a press on a source reports the id of its top feature', async () => {
  const onFeaturePress = jest.fn();
  const source = buildSource(onFeaturePress);
  await renderMap({ sources: [source] });
  fireEvent.press(screen.getByTestId('ShapeSource'), { features: source.data.features });
  expect(onFeaturePress).toHaveBeenCalledWith('r1');
});

test('a dragged marker reports its new position', async () => {
  const onDragEnd = jest.fn();
  const content = <Text>pin</Text>;
  await renderMap({
    markers: [{ id: 'pin', position: [77, 10], anchor: 'bottom', content, onDragEnd }],
  });
  fireEvent(screen.getByTestId('PointAnnotation'), 'dragEnd', {
    geometry: { coordinates: [78, 11] },
  });
  expect(onDragEnd).toHaveBeenCalledWith([78, 11]);
});

test.each(['किला', 'சைனாடவுன்', 'ಬೆಂಗಳೂರು'])('the label %s is a native text view', async (title) => {
  await renderMap({
    markers: [{ id: 'label', position: [77, 10], anchor: 'center', content: <Text>{title}</Text> }],
  });
  expect(screen.getByTestId('MarkerView')).toHaveTextContent(title);
});
