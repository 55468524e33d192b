import type { PrintService, ShareService } from "@/platform/services";
import type { BlobFileStore } from "../file-store";
import { createTextBlob } from "../text-blob";

/** `npm run dev` sets this. An exported build is served beside its PDF service. */
const PDF_URL = process.env.EXPO_PUBLIC_PDF_URL ?? "/pdf";

export function createPrintStandIn(files: BlobFileStore): PrintService {
  return {
    platform: "android",
    async renderPdf({ html, widthPt, heightPt }, path) {
      const body = await createTextBlob(html);
      const response = await fetch(`${PDF_URL}?width=${widthPt}&height=${heightPt}`, {
        method: "POST",
        body,
      });
      if (!response.ok) throw new Error(await response.text());
      await files.writeBlob(path, await response.blob());
    },
    async openDialog(path) {
      const tab = window.open(URL.createObjectURL(await files.readBlob(path)));
      if (!tab) throw new Error("The browser blocked the PDF's tab. Allow pop-ups for this page.");
      return "sent";
    },
  };
}

export function createShareStandIn(files: BlobFileStore): ShareService {
  return {
    async open(path) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(await files.readBlob(path));
      link.download = path.slice(path.lastIndexOf("/") + 1);
      link.click();
    },
  };
}
