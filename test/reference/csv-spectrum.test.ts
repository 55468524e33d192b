import { readdirSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { createPace } from "@/base/pace";
import { readListFile } from "@/fill/read-list";
import { pickedFile } from "../builders";
import { referencePath } from "./reference-path";

const sample = (...parts) => referencePath("data/csv-spectrum", ...parts);

test.each(readdirSync(sample("csvs")))("%s", async (name) => {
  const file = pickedFile(readFileSync(sample("csvs", name)));
  const { headers, rows } = await readListFile(file, {
    previous: null,
    placeholders: [],
    pace: createPace(),
  });
  // A line break inside a value is kept as "\n", however the file wrote it.
  const answer = readFileSync(sample("json", name.replace(".csv", ".json")), "utf8").replaceAll(
    "\\r\\n",
    "\\n",
  );
  expect(
    rows.map((cells) =>
      Object.fromEntries(headers.map((header, column) => [header, cells[column]])),
    ),
  ).toEqual(JSON.parse(answer));
});
