import { shareAsync, type SharingOptions } from "expo-sharing";
import type { SharedType, ShareService } from "@/platform/services";
import { documentUri } from "./files";
import { waitForModalTransition } from "./modal-transition";

// iOS goes by the file's extension alone, so the path needs the right one.
const OPTIONS: Record<SharedType, SharingOptions> = {
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  png: { mimeType: "image/png", UTI: "public.png" },
  json: { mimeType: "application/json", UTI: "public.json" },
};

export const share: ShareService = {
  async open(path, type) {
    await waitForModalTransition();
    await shareAsync(documentUri(path), OPTIONS[type]);
  },
};
