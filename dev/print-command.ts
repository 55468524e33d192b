import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { Worker } from "node:worker_threads";
import type { ComposeOrder } from "./node/compose-worker";
import type { PrintJob } from "./node/print-job";
import { renderDocument } from "./pdf/render-document";

const USAGE =
  "Usage: npm run -s print -- BACKUP.json --out FILE.pdf [--csv FILE] [--html FILE] [--platform ios|android]";

/** npm runs scripts in the project's root, and says where the user was. */
function fromUser(file: string): string {
  return path.resolve(process.env.INIT_CWD ?? "", file);
}

/** The app runs on a thread of its own, so that Chromium can start meanwhile. */
async function compose(workerData: ComposeOrder): Promise<PrintJob> {
  const worker = new Worker(new URL("node/compose-worker.ts", import.meta.url), { workerData });
  const [job] = await once(worker, "message");
  return job;
}

async function main(): Promise<void> {
  const text = { type: "string" } as const;
  const { values, positionals } = parseArgs({
    options: { out: text, csv: text, html: text, platform: text },
    allowPositionals: true,
  });
  const { out, csv, html, platform = "android" } = values;
  const [backup] = positionals;
  if (!backup || !out || positionals.length > 1 || (platform !== "ios" && platform !== "android")) {
    throw new Error(USAGE);
  }

  const composing = compose({ backup: fromUser(backup), csv: csv && fromUser(csv), platform });
  const { startPdfRenderer }: typeof import("./pdf/renderer") = require("./pdf/renderer");
  const starting = startPdfRenderer();
  const started = starting.catch(() => null);
  try {
    const { document, labels, problems } = await composing;
    if (html) await writeFile(fromUser(html), document.chunks.map((chunk) => chunk.html).join(""));
    await writeFile(fromUser(out), await renderDocument(document, (await starting).render));
    console.log(JSON.stringify({ labels, pages: document.pageCount, problems }));
  } finally {
    await (await started)?.close();
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
