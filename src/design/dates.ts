import dayjs from "dayjs";
import type { ElementOf } from "./schema";

export const DATE_FORMATS = [
  "DD/MM/YYYY",
  "MM/DD/YYYY",
  "DD.MM.YYYY",
  "YYYY-MM-DD",
  "D MMM YYYY",
  "MMM D, YYYY",
  "ddd D MMM",
  "MMMM YYYY",
];

/** Counts calendar days, so a change of the clocks cannot move the date. */
export function dateText(
  { offsetDays, format, prefix }: Pick<ElementOf<"date">, "offsetDays" | "format" | "prefix">,
  today: Date,
): string {
  return `${prefix.trim()} ${dayjs(today).add(offsetDays, "day").format(format)}`.trim();
}
