export type Links = {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** The `ebbline://` link that started the app. */
  getInitialUrl(): Promise<string | null>;
  /** Reports `ebbline://` links that arrive while the app runs. Returns the unsubscribe function. */
  addUrlListener(listener: (url: string) => void): () => void;
};
