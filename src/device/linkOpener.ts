export interface LinkOpener {
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  /** Rejects a `url` that is not `https:`. */
  openWebPage(url: string): Promise<void>;
}
