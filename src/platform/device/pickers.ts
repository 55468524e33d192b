import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker";
import type { PhotoPick, Pickers } from "@/platform/services";
import { encodePhoto } from "./encode-photo";
import { hasErrorCode } from "./error-code";
import { waitForModalTransition } from "./modal-transition";

export const pickers: Pickers = {
  async file() {
    await waitForModalTransition();
    // Android's file providers disagree on the type of a CSV, so the content decides.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    await waitForModalTransition();
    // Each pick replaces the last, so the cache holds one copy even if none is ever read.
    const copy = new File(Paths.cache, "picked-file");
    await new File(asset.uri).move(copy, { overwrite: true });
    return { name: asset.name, size: copy.size, bytes: () => copy.bytes() };
  },
  async photo(source) {
    if (source === "camera") {
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) return { outcome: "denied" };
    }
    await waitForModalTransition();
    const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    return launch({ mediaTypes: "images" }).then(pickFromResult).catch(pickFromError);
  },
  async interruptedPhoto() {
    try {
      const result = await getPendingResultAsync();
      if (!result) return { outcome: "cancelled" };
      return "code" in result ? { outcome: "unreadable" } : await pickFromResult(result);
    } catch (error) {
      return pickFromError(error);
    }
  },
};

async function pickFromResult({ assets }: ImagePickerResult): Promise<PhotoPick> {
  const asset = assets?.[0];
  if (!asset) return { outcome: "cancelled" };
  // For a file of unknown type Android hands over the user's original, which must not be deleted.
  if (asset.type !== "image") return { outcome: "unreadable" };
  try {
    return { outcome: "picked", photo: await encodePhoto(asset) };
  } finally {
    new File(asset.uri).delete();
  }
}

/** Before Android 10 the camera asks for storage access as it opens, and rejects on a refusal. */
function pickFromError(error: unknown): PhotoPick {
  return {
    outcome: hasErrorCode(error, "ERR_USER_REJECTED_PERMISSIONS") ? "denied" : "unreadable",
  };
}
