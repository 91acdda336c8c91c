/** Links come from other users, and any other scheme can start another app. */
export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

export function assertWebUrl(url: string): void {
  if (!isWebUrl(url)) {
    throw new Error(`url must start with http:// or https://, received "${url}"`);
  }
}
