import { MAX_PHOTO_EDGE_PX, type PhotoPick, type Pickers } from "@/platform/services";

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

async function reduce(file: File): Promise<PhotoPick> {
  const picture = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(picture.width, picture.height));
  const widthPx = Math.max(1, Math.round(picture.width * scale));
  const heightPx = Math.max(1, Math.round(picture.height * scale));
  const canvas = Object.assign(document.createElement("canvas"), {
    width: widthPx,
    height: heightPx,
  });
  canvas.getContext("2d")?.drawImage(picture, 0, 0, widthPx, heightPx);
  const isJpeg = file.type === "image/jpeg";
  const [, base64 = ""] = canvas.toDataURL(isJpeg ? "image/jpeg" : "image/png", 0.85).split(",");
  return { outcome: "picked", photo: { base64, type: isJpeg ? "jpg" : "png", widthPx, heightPx } };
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
    return file ? reduce(file).catch(() => ({ outcome: "unreadable" })) : { outcome: "cancelled" };
  },
  interruptedPhoto: async () => ({ outcome: "cancelled" }),
};
