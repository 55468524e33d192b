import type { Services, SharedType } from "@/platform/services";

/** Android reads a file after the dialog has opened, so this is only emptied at the next start. */
export const OUTBOX_FOLDER = "outbox";

/** At four bytes each, this stays under the 255 bytes that file systems allow. */
const MAX_NAME_CHARACTERS = 60;

/** A fresh path whose file name, which the receiving app shows, is as near to `name` as is safe. */
export function outboxPath(
  { newId }: Pick<Services, "newId">,
  name: string,
  type: SharedType,
): string {
  const plain = name.replace(/[\p{C}\s/\\:*?"<>|]+/gu, " ");
  const short = Array.from(plain).slice(0, MAX_NAME_CHARACTERS).join("");
  return `${OUTBOX_FOLDER}/${newId()}/${short.replace(/^[. ]+|[. ]+$/g, "") || "Peelwell"}.${type}`;
}
