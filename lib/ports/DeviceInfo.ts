export type DeviceLocale = {
  /** A BCP 47 tag, such as `pt-BR`. */
  languageTag: string;
  /** An ISO 3166 code, such as `US`. */
  regionCode: string | null;
  uses24HourClock: boolean;
};

export type DeviceInfo = {
  getLocale(): DeviceLocale;
  /** The day that starts a week. 0 is Sunday, as in `getWeekdayIndex`. */
  getFirstWeekdayIndex(): number;
  getAppVersion(): string;
};
