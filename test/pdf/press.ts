import { afterAll } from "vitest";
import { createPace } from "@/base/pace";
import { documentOf } from "@/stores/output-actions";
import { openWorkbench } from "@/stores/workbench";
import { loadNodeGraphics } from "../../dev/node/graphics";
import { firstProject, printJob } from "../../dev/node/print-job";
import { createNodeServices } from "../../dev/node/services";
import { renderDocument } from "../../dev/pdf/render-document";
import { startPdfRenderer } from "../../dev/pdf/renderer";
import { backup, pickedFile } from "../builders";
import { readPdf } from "../read-pdf";

const [graphics, renderer] = await Promise.all([loadNodeGraphics(), startPdfRenderer()]);
afterAll(() => renderer.close());

export const emptyApp = (platform = "android") =>
  openWorkbench(createNodeServices(graphics, platform));

/** Takes a project through the app's whole pipeline and a real engine to a PDF. */
export async function print(
  project,
  parts = {},
  { platform = "android", render = renderer.render } = {},
) {
  const bench = await emptyApp(platform);
  const job = await printJob(
    bench,
    await firstProject(bench, pickedFile(backup({ ...parts, projects: [project] }))),
  );
  const bytes = await renderDocument(job.document, render);
  return { ...job, bench, bytes, pdf: await readPdf(bytes) };
}

export async function printMarks(size, marks, correction?) {
  const pages = { title: "Test", size, count: 1, marksOf: () => marks, correction };
  const document = await documentOf(await emptyApp(), pages, createPace());
  return readPdf(await renderDocument(document, renderer.render));
}
