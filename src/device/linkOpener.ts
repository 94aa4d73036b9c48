export interface LinkOpener {
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  /** Rejects a `url` that is not `https:`. */
  openWebPage(url: string): Promise<void>;
}

/** A link can come from a backup file or an online source, and another scheme could start any app on the phone. */
export const assertHttpsUrl = (url: string): void => {
  if (!/^https:\/\//i.test(url)) throw new Error(`url must start with https://, received "${url}"`);
};
