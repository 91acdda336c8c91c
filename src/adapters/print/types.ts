export interface Print {
  /**
   * Renders `html` as an A4 PDF named `fileName` in the cache directory and returns its URI.
   * Images and fonts must be data URIs, because iOS loads no local assets. Set
   * `@page { margin: 15mm }` for Android; the adapter gives iOS the same margin.
   */
  createPdf(html: string, fileName: string): Promise<string>;
}
