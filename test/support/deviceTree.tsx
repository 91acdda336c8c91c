// Testing Library delivers events only to the tree that it rendered last, so all the devices of a
// test are siblings in one tree.
import { renderAsync, screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const contentsByDeviceId = new Map<string, ReactElement | null>();

afterEach(() => contentsByDeviceId.clear());

/** Adds a device or replaces its content. Returns queries that see only that device. */
export async function renderDevice(deviceId: string, content: ReactElement | null) {
  const isFirstRender = contentsByDeviceId.size === 0;
  contentsByDeviceId.set(deviceId, content);
  const tree = (
    <View>
      {[...contentsByDeviceId].map(([id, deviceContent]) => (
        <View key={id} testID={id}>
          {deviceContent}
        </View>
      ))}
    </View>
  );
  await (isFirstRender ? renderAsync(tree) : screen.rerenderAsync(tree));
  return within(screen.getByTestId(deviceId));
}
