export type Links = {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** The `ebbline://` link that opened the app. Later calls answer null until another one does. */
  consumeInitialUrl(): Promise<string | null>;
  /** Reports `ebbline://` links that arrive while the app runs. Returns the unsubscribe function. */
  addUrlListener(listener: (url: string) => void): () => void;
};
