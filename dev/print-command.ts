import { readFile, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import type { PickedFile } from "@/platform/services";
import { openWorkbench } from "@/stores/workbench";
import { loadNodeGraphics } from "./node/graphics";
import { firstProject, printJob, withListFile } from "./node/print-job";
import { createNodeServices } from "./node/services";
import { startPdfRenderer } from "./pdf/renderer";

const USAGE =
  "Usage: npm run -s print -- BACKUP.json --out FILE.pdf [--csv FILE] [--html FILE] [--platform ios|android]";

/** npm runs scripts in the project's root, and says where the user was. */
function fromUser(file: string): string {
  return path.resolve(process.env.INIT_CWD ?? "", file);
}

async function pick(file: string): Promise<PickedFile> {
  const { size } = await stat(fromUser(file));
  return { name: path.basename(file), size, bytes: () => readFile(fromUser(file)) };
}

async function main(): Promise<void> {
  const text = { type: "string" } as const;
  const { values, positionals } = parseArgs({
    options: { out: text, csv: text, html: text, platform: text },
    allowPositionals: true,
  });
  const { out, csv, html, platform = "android" } = values;
  const [backup] = positionals;
  if (!backup || !out || positionals.length > 1 || (platform !== "ios" && platform !== "android"))
    throw new Error(USAGE);

  // Chromium starts while the labels are composed.
  const starting = startPdfRenderer();
  const started = starting.catch(() => null);
  try {
    const bench = await openWorkbench(createNodeServices(await loadNodeGraphics(), platform));
    const project = await firstProject(bench, await pick(backup));
    const { document, labels, problems } = await printJob(
      bench,
      csv ? await withListFile(project, await pick(csv)) : project,
    );
    if (html) await writeFile(fromUser(html), document.html);
    await writeFile(fromUser(out), await (await starting).render(document));
    console.log(JSON.stringify({ labels, pages: document.pages, problems }));
  } finally {
    await (await started)?.close();
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
