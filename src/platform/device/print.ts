import { File } from "expo-file-system";
import { Orientation, printAsync, printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import type { PrintService } from "@/platform/services";
import { hasErrorCode } from "./error-code";
import { createEmptyFile, documentUri } from "./files";
import { waitForModalTransition } from "./modal-transition";

export const print: PrintService = {
  platform: Platform.OS === "ios" ? "ios" : "android",
  async renderPdf({ html, widthPt, heightPt }, path) {
    // Without textZoom, Android scales the text by the phone's font size setting.
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      textZoom: 100,
    });
    await new File(uri).move(createEmptyFile(path), { overwrite: true });
  },
  async openDialog(path, { landscape }) {
    await waitForModalTransition();
    try {
      await printAsync({
        uri: documentUri(path),
        orientation: landscape ? Orientation.landscape : Orientation.portrait,
      });
      await waitForModalTransition();
      return "sent";
    } catch (error) {
      if (hasErrorCode(error, "ERR_PRINT_INCOMPLETE")) return "cancelled";
      throw error;
    }
  },
};
