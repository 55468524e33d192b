import { z } from "zod";
import { createPace } from "@/base/pace";
import { linesSchema, type ListTable, listTableSchema } from "@/fill/schema";
import type { FileStore } from "@/platform/services";

const TABLE_VERSION = 1;
const ROWS_PER_LINE = 500;
const LINES_PER_WRITE = 10;

const headSchema = listTableSchema
  .omit({ rows: true })
  .extend({ version: z.literal(TABLE_VERSION), rowCount: z.int() });

/** Each batch of rows as a JSON array. A whole list at once would stall the screen. */
export async function rowBatches(rows: string[][], pace = createPace()): Promise<string[]> {
  const batches: string[] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_LINE) {
    if (pace.due()) await pace.rest(start / rows.length);
    batches.push(JSON.stringify(rows.slice(start, start + ROWS_PER_LINE)));
  }
  return batches;
}

/** Writes `table` as JSON Lines: a header, then the rows in batches. File writes block the thread. */
export async function writeTable(files: FileStore, path: string, table: ListTable): Promise<void> {
  const { rows, above, source } = table;
  const pace = createPace();
  const batches = await rowBatches(rows, pace);
  const header = JSON.stringify({ version: TABLE_VERSION, rowCount: rows.length, above, source });
  await files.write(path, header, "utf8");
  for (let start = 0; start < batches.length; start += LINES_PER_WRITE) {
    if (pace.due()) await pace.rest(start / batches.length);
    await files.append(path, `\n${batches.slice(start, start + LINES_PER_WRITE).join("\n")}`);
  }
}

/** Throws for a file that is damaged or cut short. */
export async function decodeTable(text: string): Promise<ListTable> {
  const pace = createPace();
  const [head = "", ...batches] = text.split("\n");
  const { above, source, rowCount } = headSchema.parse(JSON.parse(head));
  const rows: string[][] = [];
  for (const batch of batches) {
    if (pace.due()) await pace.rest(rows.length / rowCount);
    rows.push(...linesSchema.parse(JSON.parse(batch)));
  }
  if (rows.length !== rowCount)
    throw new Error(`A list has ${rows.length} of its ${rowCount} rows`);
  return { rows, above, source };
}
