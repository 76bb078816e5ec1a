import {
  countDaysBetween,
  getWeekdayIndex,
  type DateRange,
  type LocalDate,
  type MonthKey,
} from "@/lib/time/localDate";
import type { LocalTime } from "@/lib/time/zonedTime";

import type { Translate } from "./translate";

// Names come from tables because `Intl` is slow on Hermes, and a report formats thousands of dates.
const MONTH_NAMES =
  "January February March April May June July August September October November December".split(
    " ",
  );
const WEEKDAY_NAMES = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");

/** Stands for an absent value, which is never shown as 0. */
export const MISSING_VALUE = "—";

function getMonthName(dateOrMonth: string): string {
  return MONTH_NAMES[Number(dateOrMonth.slice(5, 7)) - 1] ?? "";
}

/** `Sunday` */
export function formatWeekday(date: LocalDate): string {
  return WEEKDAY_NAMES[getWeekdayIndex(date)] ?? "";
}

/** `Jan` */
export function formatShortMonth(dateOrMonth: LocalDate | MonthKey): string {
  return getMonthName(dateOrMonth).slice(0, 3);
}

/** `January 2027` */
export function formatMonth(month: MonthKey): string {
  return `${getMonthName(month)} ${month.slice(0, 4)}`;
}

/** `Jan 10` */
export function formatMonthDay(date: LocalDate): string {
  return `${formatShortMonth(date)} ${Number(date.slice(8, 10))}`;
}

/** `Jan 10, 2027` */
export function formatFullDate(date: LocalDate): string {
  return `${formatMonthDay(date)}, ${date.slice(0, 4)}`;
}

/** `Jan 10`, with the year when it is not the year of `today`. */
export function formatDate(date: LocalDate, today: LocalDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatMonthDay(date) : formatFullDate(date);
}

/** `Sun, Jan 10`, with the year when it is not the year of `today`. */
export function formatWeekdayDate(date: LocalDate, today: LocalDate): string {
  return `${formatWeekday(date).slice(0, 3)}, ${formatDate(date, today)}`;
}

/** `Today`, `Yesterday`, `Tomorrow` or `Sun, Jan 10`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate, t: Translate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return t("common.today");
  if (dayOffset === -1) return t("common.yesterday");
  if (dayOffset === 1) return t("common.tomorrow");
  return formatWeekdayDate(date, today);
}

/** `Oct 13, 2026 – Jan 10, 2027` */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  return `${formatDate(startDate, endDate)} – ${formatFullDate(endDate)}`;
}

/** `20:05` or `8:05 PM` */
export function formatTime(time: LocalTime, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00A0${hour < 12 ? "AM" : "PM"}`;
}

/** `1,260` or `2.5`, without trailing zeros. */
export function formatNumber(value: number | null, maxFractionDigits = 1): string {
  if (value === null) return MISSING_VALUE;
  const [integerPart = "", fraction] = String(Number(value.toFixed(maxFractionDigits))).split(".");
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ",");
  return fraction === undefined ? groupedPart : `${groupedPart}.${fraction}`;
}
