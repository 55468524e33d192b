import { MAX_PHOTO_EDGE_PX, type Pickers } from "@/platform/services";
import { resizePhoto } from "./resize-photo";

function chooseFile(attributes: { accept?: string; capture?: string }): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(
      document.createElement("input"),
      { type: "file", hidden: true },
      attributes,
    );
    function finish() {
      input.remove();
      resolve(input.files?.[0] ?? null);
    }
    input.addEventListener("change", finish);
    input.addEventListener("cancel", finish);
    document.body.append(input);
    input.click();
  });
}

export const pickers: Pickers = {
  async file() {
    const file = await chooseFile({});
    return (
      file && {
        name: file.name,
        size: file.size,
        bytes: async () => new Uint8Array(await file.arrayBuffer()),
      }
    );
  },
  async photo(source) {
    const file = await chooseFile(
      source === "camera" ? { accept: "image/*", capture: "environment" } : { accept: "image/*" },
    );
    if (!file) return { outcome: "cancelled" };
    const photo = await resizePhoto(file, MAX_PHOTO_EDGE_PX).catch(() => null);
    return photo ? { outcome: "picked", photo } : { outcome: "unreadable" };
  },
  interruptedPhoto: async () => ({ outcome: "cancelled" }),
};
