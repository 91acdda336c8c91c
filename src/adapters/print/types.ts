export interface Print {
  /**
   * Renders `html` as an A4 PDF named `fileName` in the cache directory and returns its URI.
   * Images and fonts must be data URIs, because iOS loads no local assets.
   */
  createPdf(html: string, fileName: string): Promise<string>;
}
