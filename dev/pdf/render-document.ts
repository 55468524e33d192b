import { createPace } from "@/base/pace";
import type { PrintChunk, PrintDocument } from "@/printing/document";

/** Returns the PDF of the whole `document`. pdf-lib is loaded only if there is more than one chunk. */
export async function renderDocument(
  document: PrintDocument,
  renderChunk: (chunk: PrintChunk) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  if (document.chunks.length === 1) return renderChunk(document.chunks[0]!);
  const { renderAndMergeChunks } = await import("@/printing/merge-chunks");
  return renderAndMergeChunks(document, renderChunk, createPace());
}
