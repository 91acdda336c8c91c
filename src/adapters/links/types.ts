/** Links that other apps hand to this one. */
export interface Links {
  /** The URL prefixes that the system routes to the app, such as `vanika://`. */
  prefixes: string[];
  /** The newest link that no listener has received, such as the one that started the app. */
  consumePendingUrl(): string | null;
  subscribe(listener: (url: string) => void): () => void;
}
