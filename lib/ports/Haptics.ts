export type Haptics = {
  /** The feedback after a durable save. */
  playSuccess(): void;
};
