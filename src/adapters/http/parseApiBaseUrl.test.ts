import { parseApiBaseUrl } from './parseApiBaseUrl';

test('a trailing slash is removed and a path prefix is kept', () => {
  expect(parseApiBaseUrl('https://example.org:8443/api/')).toBe('https://example.org:8443/api');
});

test.each([undefined, '', 'example.org', 'https://', 'https://example.org?key=1'])(
  'the address %p is rejected with the name of the variable',
  (value) => {
    expect(() => parseApiBaseUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
