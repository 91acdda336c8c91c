/** Links come from other users, and any other scheme can start another app. */
export function assertWebUrl(url: string): void {
  if (!/^https?:\/\//i.test(url)) {
    throw new Error(`url must start with http:// or https://, received "${url}"`);
  }
}
