import type { Pace } from "@/base/pace";
import { type Correction, correctionMatrix } from "@/calibration/correction";
import type { Size } from "@/drawing/geometry";
import type { Mark } from "@/drawing/marks";
import { createSvgPainter, escapeText } from "@/drawing/svg-painter";
import { MM_PER_POINT, round3 } from "@/drawing/units";

/** Which WebView makes the PDF. They lay out pages differently. */
export type PrintPlatform = "ios" | "android";

/** Chromium's print time is quadratic in the page count, so longer jobs are rendered in chunks. */
const MAX_PAGES_PER_CHUNK = 500;

/** The input of one expo-print call. */
export interface PrintChunk {
  html: string;
  /** The page size in whole points. */
  widthPt: number;
  heightPt: number;
}

export interface PrintDocument {
  title: string;
  pageCount: number;
  /** Self-contained HTML documents, in page order. */
  chunks: PrintChunk[];
}

export interface Pages {
  title: string;
  size: Size;
  count: number;
  marksOf(page: number): Mark[];
  correction: Correction | undefined;
}

interface DocumentContext {
  platform: PrintPlatform;
  /** A data URI, since the WebView on iOS cannot open the app's files. */
  photoUri(photoId: string): Promise<string>;
  pace: Pace;
}

// Without geometricPrecision Chromium rounds each letter's advance. With it, WebKit does.
const SYSTEM_TYPE = {
  ios: "font-family:-apple-system,sans-serif",
  android: "font-family:sans-serif;text-rendering:geometricPrecision",
};

export async function buildDocument(
  pages: Pages,
  { platform, photoUri, pace }: DocumentContext,
): Promise<PrintDocument> {
  const widthPt = Math.round(pages.size.width / MM_PER_POINT);
  const heightPt = Math.round(pages.size.height / MM_PER_POINT);
  const block = pageBlock(widthPt, heightPt, platform);
  const transform = pages.correction && correctionMatrix(pages.correction);
  const painter = createSvgPainter();

  const pageStart = `<div><svg viewBox="0 0 ${round3(block.width * block.mmPerPx)} ${round3(block.height * block.mmPerPx)}">`;
  const pageMarkup: string[] = [];
  for (let page = 0; page < pages.count; page++) {
    const content = painter.paint([{ kind: "group", transform, marks: pages.marksOf(page) }]);
    // join() flattens the string now. With `+`, all pages would be flattened in one long task.
    pageMarkup.push([pageStart, content, "</svg></div>"].join(""));
    if (pace.due()) await pace.rest(page / pages.count);
  }
  const photoUris = new Map<string, string>();
  for (const id of painter.photoIds()) photoUris.set(id, await photoUri(id));

  const style =
    `@page{margin:0}html,body{margin:0;width:${block.width}px}` +
    `div,svg{display:block;overflow:hidden;width:${block.width}px;height:${block.height}px}` +
    `div~div{break-before:page}` +
    `svg{${SYSTEM_TYPE[platform]}}text{white-space:pre}`;
  const head = `<head><meta charset="utf-8"><title>${escapeText(pages.title)}</title><style>${style}</style></head>`;
  const definitions = `<defs>${painter.definitions(photoUris)}</defs>`;
  const chunks: PrintChunk[] = [];
  for (let start = 0; start < pages.count; start += MAX_PAGES_PER_CHUNK) {
    const chunkPages = pageMarkup.slice(start, start + MAX_PAGES_PER_CHUNK);
    // The definitions go inside the first page's SVG, where they take no space.
    chunkPages[0] = pageStart + definitions + chunkPages[0]!.slice(pageStart.length);
    const html = `<!DOCTYPE html><html>${head}<body>${chunkPages.join("")}</body></html>`;
    chunks.push({ html, widthPt, heightPt });
  }
  return { title: pages.title, pageCount: pages.count, chunks };
}

/**
 * The block of CSS pixels that fills one page without spilling onto the next. Android's page can
 * be a point smaller than asked, from a trip through thousandths of an inch. WebKit shrinks the
 * document's width to the page's, so there the size of a pixel follows from the block's width.
 */
function pageBlock(
  widthPt: number,
  heightPt: number,
  platform: PrintPlatform,
): Size & { mmPerPx: number } {
  const isAndroid = platform === "android";
  const [across, down] = isAndroid
    ? [androidPoints(widthPt), androidPoints(heightPt)]
    : [widthPt, heightPt];
  const width = Math.floor((across * 4) / 3);
  const height = Math.floor((width * down) / across) - 1;
  return { width, height, mmPerPx: (isAndroid ? 0.75 : across / width) * MM_PER_POINT };
}

function androidPoints(points: number): number {
  return Math.floor((Math.round(points / 0.072) * 72) / 1000);
}
