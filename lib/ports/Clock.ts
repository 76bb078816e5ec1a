export type Clock = {
  /** Epoch milliseconds. */
  getNow(): number;
  /** The current IANA time zone. It changes while the app runs when the user travels. */
  getTimeZone(): string;
};
