import { Alert, Linking } from 'react-native';

import { createNativeDialogs } from './createNativeDialogs';

const alert = jest.spyOn(Alert, 'alert');
const dialogs = createNativeDialogs();
const OPTIONS = { title: 'Discard?', confirmLabel: 'Discard', cancelLabel: 'Keep' };

beforeEach(() => jest.clearAllMocks());

test.each([
  ['Discard', true],
  ['Keep', false],
])('pressing %s resolves to %p', async (label, expectedAnswer) => {
  alert.mockImplementation((_title, _message, buttons) =>
    buttons?.find((button) => button.text === label)?.onPress?.(),
  );

  expect(await dialogs.confirm(OPTIONS)).toBe(expectedAnswer);
});

test('dismissing with the Android back button resolves to false', async () => {
  alert.mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());

  expect(await dialogs.confirm(OPTIONS)).toBe(false);
});

test('a web address opens in the browser', async () => {
  await dialogs.openUrl('https://example.org/guide');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/guide');
});

test.each(['tel:100', 'javascript:void(0)', 'vanika://settings'])(
  '%s is not opened',
  async (url) => {
    await expect(dialogs.openUrl(url)).rejects.toThrow('url must start with http');

    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);
