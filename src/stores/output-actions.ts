import { type Pace, stageOf } from "@/base/pace";
import { findCalibration } from "@/calibration/correction";
import type { Label } from "@/design/compose";
import { photoIdsOf } from "@/design/needs";
import { renderPng } from "@/drawing/skia-painter";
import { pageSize } from "@/layouts/paper";
import { type Checked, checkLabels } from "@/printing/check";
import {
  buildDocument,
  type Pages,
  type PrintChunk,
  type PrintDocument,
} from "@/printing/document";
import { createImposer, pageCount, type Run } from "@/printing/impose";
import { contentOf, type Sheets } from "@/printing/job";
import { imagePixels, labelDrawing, withResolution } from "@/printing/label-image";
import type { Project } from "@/projects/schema";
import { outboxPath } from "@/storage/outbox";
import { photoDataUri } from "@/storage/photo-files";
import { sceneOf, type Workbench } from "./workbench";

/** Per chunk. expo-print never settles its promise if the WebView's renderer process dies. */
const RENDER_TIMEOUT_MS = 240_000;

export class OutputFailed extends Error {
  constructor(readonly reason: "timed-out" | "photo") {
    super(reason);
  }
}

export function checkNow(
  bench: Workbench,
  project: Project,
  sheets: Sheets,
  pace: Pace,
): Promise<Checked> {
  const scene = sceneOf(bench, bench.library.store.getState().photos);
  return checkLabels(contentOf(project, sheets.firstCells.length, scene), pace);
}

export function labelPages({ library }: Workbench, project: Project, run: Run): Pages {
  const size = pageSize(run.sheets.layout);
  return {
    title: project.name,
    size,
    count: pageCount(run),
    marksOf: createImposer(run),
    correction: findCalibration(
      library.store.getState().calibrations.values(),
      project.printerId,
      size,
    ),
  };
}

export function documentOf(
  { library, services }: Workbench,
  pages: Pages,
  pace: Pace,
): Promise<PrintDocument> {
  async function photoUri(id: string): Promise<string> {
    const photo = library.store.getState().photos.get(id);
    const uri = photo && (await photoDataUri(services.files, photo).catch(() => null));
    if (!uri) throw new OutputFailed("photo");
    return uri;
  }
  return buildDocument(pages, { platform: services.print.platform, photoUri, pace });
}

/** Writes the PDF of `pages` to a new file and returns its path. */
async function createPdf(workbench: Workbench, pages: Pages, pace: Pace): Promise<string> {
  const { services } = workbench;
  const document = await documentOf(workbench, pages, stageOf(pace, 0, 0.4));
  const path = outboxPath(services, pages.title, "pdf");

  function renderToFile(chunk: PrintChunk): Promise<void> {
    return rejectOnTimeout(services.print.renderPdf(chunk, path), RENDER_TIMEOUT_MS);
  }

  async function renderToBytes(chunk: PrintChunk): Promise<Uint8Array> {
    await renderToFile(chunk);
    return services.files.readBytes(path);
  }

  await workbench.renderQueue(async () => {
    await pace.rest(0.4);
    if (document.chunks.length === 1) return renderToFile(document.chunks[0]!);
    // Imported on demand, to keep pdf-lib out of start-up.
    const { renderAndMergeChunks } = await import("@/printing/merge-chunks");
    const merged = await renderAndMergeChunks(document, renderToBytes, stageOf(pace, 0.4, 0.95));
    return services.files.writeBytes(path, merged);
  });
  await pace.rest(1);
  workbench.ads.steppingOut();
  return path;
}

function rejectOnTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new OutputFailed("timed-out")), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Prints a PDF and not the HTML, which Android would lay out again for the printer's paper. */
export async function printPages(
  bench: Workbench,
  pages: Pages,
  pace: Pace,
): Promise<"sent" | "cancelled"> {
  const path = await createPdf(bench, pages, pace);
  return bench.services.print.openDialog(path, { landscape: pages.size.width > pages.size.height });
}

export async function sharePages(bench: Workbench, pages: Pages, pace: Pace): Promise<void> {
  await bench.services.share.open(await createPdf(bench, pages, pace), "pdf");
}

export async function shareLabelImage(
  { services, loadImages }: Workbench,
  { design, name }: Pick<Project, "design" | "name">,
  label: Label,
): Promise<void> {
  const photoIds = photoIdsOf(design);
  const images = await loadImages(photoIds);
  if (images.size < photoIds.length) throw new OutputFailed("photo");
  const drawing = labelDrawing(design, label.marks());
  const path = outboxPath(services, name, "png");
  await services.files.write(
    path,
    withResolution(renderPng(drawing, imagePixels(drawing), services.graphics, images)),
    "base64",
  );
  await services.share.open(path, "png");
}
