import dayjs from "dayjs";

export const TRASH_DAYS = 30;

/** A part of a day counts as one, and 0 means that the project is due to be purged. */
export function daysLeft(deletedAt: string, now: Date): number {
  return Math.max(0, Math.ceil(dayjs(deletedAt).add(TRASH_DAYS, "day").diff(now, "day", true)));
}
