import dayjs from "dayjs";
import type { Services } from "@/platform/services";
import { i18n } from "./i18next";

const CLOCK = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });

export function whenText(
  instant: string,
  { now, region }: Pick<Services, "now" | "region">,
): string {
  const then = dayjs(instant);
  const time = CLOCK.format(then.toDate());
  if (then.isSame(now(), "day")) return i18n.t("projects.when.today", { time });
  if (then.add(1, "day").isSame(now(), "day")) return i18n.t("projects.when.yesterday", { time });
  return then.format(region.dateFormat);
}
