/** Validates the value of EXPO_PUBLIC_API_URL and removes trailing slashes. */
export function parseApiBaseUrl(value: string | undefined): string {
  if (!value || !/^https?:\/\/[^\s/?#]+[^\s?#]*$/.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an http or https URL, received "${value ?? ''}". ` +
        'See docs/phone-builds.md.',
    );
  }
  return value.replace(/\/+$/, '');
}
