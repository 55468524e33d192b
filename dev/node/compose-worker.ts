import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { parentPort, workerData } from "node:worker_threads";
import type { PickedFile } from "@/platform/services";
import type { PrintPlatform } from "@/printing/document";
import { openWorkbench } from "@/stores/workbench";
import { loadNodeGraphics } from "./graphics";
import { firstProject, type PrintJob, printJob, withListFile } from "./print-job";
import { createNodeServices } from "./services";

export interface ComposeOrder {
  backup: string;
  csv: string | undefined;
  platform: PrintPlatform;
}

async function pick(file: string): Promise<PickedFile> {
  const { size } = await stat(file);
  return { name: path.basename(file), size, bytes: () => readFile(file) };
}

async function compose({ backup, csv, platform }: ComposeOrder): Promise<PrintJob> {
  const bench = await openWorkbench(createNodeServices(await loadNodeGraphics(), platform));
  const project = await firstProject(bench, await pick(backup));
  return printJob(bench, csv ? await withListFile(project, await pick(csv)) : project);
}

// A rejection ends the thread, and reaches the print command as its "error" event.
void compose(workerData).then((job) => parentPort?.postMessage(job, []));
