import { createNativeLinks } from './createNativeLinks';

let mockPendingUrl: string | null = null;

jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'vanika' } }));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockPendingUrl,
  clearInitialURL: () => (mockPendingUrl = null),
}));

test('the prefix is the scheme of the app configuration', () => {
  expect(createNativeLinks().prefixes).toEqual(['vanika://']);
});

test('the link that started the app is returned once', () => {
  mockPendingUrl = 'vanika://species/pavo-cristatus';
  const links = createNativeLinks();

  expect(links.consumePendingUrl()).toBe('vanika://species/pavo-cristatus');
  expect(links.consumePendingUrl()).toBeNull();
});
