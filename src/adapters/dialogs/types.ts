export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirm(options: ConfirmOptions): Promise<boolean>;
  openAppSettings(): Promise<void>;
  /** Opens the browser. Rejects a `url` whose scheme is not http or https. */
  openUrl(url: string): Promise<void>;
}
