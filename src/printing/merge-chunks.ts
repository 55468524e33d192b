import {
  PDFArray,
  type PDFContext,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFRawStream,
  PDFRef,
} from "@cantoo/pdf-lib";
import type { Pace } from "@/base/pace";
import type { PrintChunk, PrintDocument } from "./document";

/** How many PDF objects pdf-lib parses or writes before it yields to the event loop. */
const OBJECTS_PER_TICK = 100;

/** Renders the chunks of `document` in order and returns their pages as one PDF. */
export async function renderAndMergeChunks(
  document: PrintDocument,
  renderChunk: (chunk: PrintChunk) => Promise<Uint8Array>,
  pace: Pace,
): Promise<Uint8Array> {
  const merged = await PDFDocument.create({ updateMetadata: false });
  merged.setTitle(document.title);
  const imageRefs = new Map<PDFRawStream, PDFRef>();

  for (const [index, chunk] of document.chunks.entries()) {
    const source = await PDFDocument.load(await renderChunk(chunk), {
      parseSpeed: OBJECTS_PER_TICK,
      throwOnInvalidObject: true,
      updateMetadata: false,
    });
    const progress = (index + 1) / document.chunks.length;
    await pace.rest(progress);
    const targetRefs = allocateRefs(source.context, merged.context, imageRefs);
    for (const [sourceRef, object] of source.context.enumerateIndirectObjects()) {
      merged.context.assign(targetRefs.get(sourceRef)!, remapRefs(object, targetRefs, merged));
      if (pace.due()) await pace.rest(progress);
    }
    appendPageTree(merged, targetRefs.get(getPageTreeRef(source))!);
  }

  return merged.save({
    addDefaultPage: false,
    objectsPerTick: OBJECTS_PER_TICK,
    useObjectStreams: false,
  });
}

/**
 * Maps each reference in `source` to one in `target`. An image equal to one in `imageRefs` reuses
 * its reference, so the merged PDF embeds each photo once. New images are added to `imageRefs`.
 */
function allocateRefs(
  source: PDFContext,
  target: PDFContext,
  imageRefs: Map<PDFRawStream, PDFRef>,
): Map<PDFRef, PDFRef> {
  const targetRefs = new Map<PDFRef, PDFRef>();
  for (const [sourceRef, object] of source.enumerateIndirectObjects()) {
    if (!isImage(object)) {
      targetRefs.set(sourceRef, target.nextRef());
      continue;
    }
    const image = [...imageRefs.keys()].find((known) => areImagesEqual(known, object)) ?? object;
    const imageRef = imageRefs.get(image) ?? target.nextRef();
    imageRefs.set(image, imageRef);
    targetRefs.set(sourceRef, imageRef);
  }
  return targetRefs;
}

function getDictEntry(stream: PDFRawStream, key: string): PDFObject | undefined {
  return stream.dict.lookup(PDFName.of(key));
}

function isImage(object: PDFObject | undefined): object is PDFRawStream {
  return object instanceof PDFRawStream && getDictEntry(object, "Subtype") === PDFName.of("Image");
}

/** Compares the width, the encoded pixels and the transparency mask. */
function areImagesEqual(first: PDFRawStream, second: PDFRawStream): boolean {
  if (String(getDictEntry(first, "Width")) !== String(getDictEntry(second, "Width"))) return false;
  if (!areBytesEqual(first.contents, second.contents)) return false;
  const firstMask = getDictEntry(first, "SMask");
  const secondMask = getDictEntry(second, "SMask");
  return isImage(firstMask) && isImage(secondMask)
    ? areImagesEqual(firstMask, secondMask)
    : firstMask === secondMask;
}

function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}

/** Returns a copy of `object` for `target`, with each reference replaced through `targetRefs`. */
function remapRefs(
  object: PDFObject,
  targetRefs: ReadonlyMap<PDFRef, PDFRef>,
  target: PDFDocument,
): PDFObject {
  const remapValue = (value: PDFObject) => remapRefs(value, targetRefs, target);
  const remapDict = (dict: PDFDict) =>
    PDFDict.fromMapWithContext(
      new Map(dict.entries().map(([key, value]) => [key, remapValue(value)])),
      target.context,
    );
  if (object instanceof PDFRef) return targetRefs.get(object) ?? PDFNull;
  if (object instanceof PDFArray) return target.context.obj(object.asArray().map(remapValue));
  if (object instanceof PDFDict) return remapDict(object);
  if (object instanceof PDFRawStream)
    return PDFRawStream.of(remapDict(object.dict), object.contents);
  return object;
}

function getPageTreeRef({ catalog }: PDFDocument): PDFRef {
  const ref = catalog.get(PDFName.of("Pages"));
  if (!(ref instanceof PDFRef)) throw new Error(`Expected /Pages to be a reference, got ${ref}`);
  return ref;
}

/** Attaches a whole subtree, because pdf-lib's addPage is linear in the page count. */
function appendPageTree(target: PDFDocument, subtreeRef: PDFRef): void {
  const countKey = PDFName.of("Count");
  const root = target.catalog.Pages();
  const subtree = target.context.lookup(subtreeRef, PDFDict);
  const pageCount = root.Count().asNumber() + subtree.lookup(countKey, PDFNumber).asNumber();
  subtree.set(PDFName.of("Parent"), getPageTreeRef(target));
  root.pushTreeNode(subtreeRef);
  root.set(countKey, PDFNumber.of(pageCount));
}
