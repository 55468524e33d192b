import { BackupRefused, MAX_BACKUP_MB } from "@/backup/format";
import { ListRefused } from "@/fill/read-list";
import { MAX_COLUMNS } from "@/fill/schema";
import { OutputFailed } from "@/stores/output-actions";
import { PhotoRefused } from "@/stores/photo-actions";
import { i18n } from "./i18next";

export function listFailure(error: unknown): string {
  if (!(error instanceof ListRefused)) return i18n.t("fill.refusals.failed");
  const { refusal } = error;
  if ("row" in refusal) return i18n.t(`fill.refusals.${refusal.kind}`, { row: refusal.row });
  return i18n.t(`fill.refusals.${refusal.kind}`, { max: MAX_COLUMNS });
}

export function photoFailure(error: unknown): string {
  return i18n.t(`editor.photo.${error instanceof PhotoRefused ? error.reason : "failed"}`);
}

export function outputFailure(error: unknown): string {
  if (error instanceof OutputFailed) return i18n.t(`printing.failures.${error.reason}`);
  return i18n.t("printing.failures.other", {
    cause: error instanceof Error ? error.message : String(error),
  });
}

export function backupFailure(error: unknown): string {
  return error instanceof BackupRefused
    ? i18n.t("backup.save.tooLarge", { max: MAX_BACKUP_MB })
    : i18n.t("backup.save.failed");
}

export function restoreFailure(error: unknown): string {
  if (!(error instanceof BackupRefused)) return i18n.t("backup.refusals.failed");
  const { refusal } = error;
  switch (refusal.kind) {
    case "bad-item":
      return i18n.t("backup.refusals.bad-item", {
        item: i18n.t(`backup.items.${refusal.of}`),
        place: refusal.place,
      });
    case "broken-reference":
      return i18n.t("backup.refusals.broken-reference", {
        item: i18n.t(`backup.items.${refusal.to}`),
      });
    default:
      return i18n.t(`backup.refusals.${refusal.kind}`, { max: MAX_BACKUP_MB });
  }
}
