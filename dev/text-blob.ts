import { createPace } from "@/base/pace";

const SLICE_BYTES = 256 * 1024;

/** Encodes `text` as UTF-8 in slices, because `new Blob([text])` blocks the thread for megabytes. */
export async function createTextBlob(text: string): Promise<Blob> {
  const pace = createPace();
  const encoder = new TextEncoder();
  const buffer = new Uint8Array(SLICE_BYTES);
  const slices: Blob[] = [];
  for (let offset = 0; offset < text.length;) {
    const { read, written } = encoder.encodeInto(text.slice(offset, offset + SLICE_BYTES), buffer);
    slices.push(new Blob([buffer.slice(0, written)]));
    offset += read;
    if (pace.due()) await pace.rest(offset / text.length);
  }
  return new Blob(slices);
}
