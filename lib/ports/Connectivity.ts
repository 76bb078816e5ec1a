/** What the system knows about the network. It makes no request. */
export type Connectivity = {
  isOnline(): Promise<boolean>;
  /** Reports each change between online and offline. Returns the unsubscribe function. */
  addChangeListener(listener: (isOnline: boolean) => void): () => void;
};
