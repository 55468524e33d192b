import { spawnSync } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { backup, listFill, project, text } from "../test/builders";
import { readPdf } from "../test/read-pdf";

function run(csv, { flags = [], env = {} } = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), "peelwell-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = (name) => path.join(folder, name);
  const job = project({
    elements: [text("{Name}")],
    fill: listFill([["Qty"]], { qtyColumn: "Qty" }),
  });
  writeFileSync(file("job.json"), JSON.stringify(backup({ projects: [job] })));
  writeFileSync(file("rows.csv"), csv);
  const files = [
    file("job.json"),
    "--csv",
    file("rows.csv"),
    "--out",
    file("out.pdf"),
    "--html",
    file("out.html"),
  ];
  return {
    file,
    ...spawnSync("npm", ["run", "-s", "print", "--", ...files, ...flags], {
      encoding: "utf8",
      env: { ...process.env, ...env },
    }),
  };
}

test("it prints what it can, and lists the rest on one line of JSON", async () => {
  const { status, stdout, file } = run("Name,Qty\nAda,2\nBo,1.5", { flags: ["--platform", "ios"] });
  const problems = [
    { row: 3, kind: "bad-quantity", message: "The quantity 1.5 is not a whole number." },
  ];
  expect([status, stdout]).toEqual([0, `${JSON.stringify({ labels: 2, pages: 1, problems })}\n`]);
  expect(await (await readPdf(readFileSync(file("out.pdf")))).words()).toEqual(["Ada", "Ada"]);
  expect(readFileSync(file("out.html"), "utf8")).toContain("-apple-system");
});

test.each([
  ["too many labels", "Name,Qty\nAda,5001", {}, "at most 5,000"],
  ["an empty list", "Name,Qty", {}, "No rows found"],
  [
    "no Chromium",
    "Name,Qty\nAda,1",
    { CHROMIUM_PATH: "no-such-browser" },
    "Chromium was not found",
  ],
])("with %s it says so, exits 1 and writes no PDF", (_, csv, env, message) => {
  const { file, ...result } = run(csv, { env });
  expect(result).toMatchObject({ status: 1, stdout: "", stderr: expect.stringContaining(message) });
  expect(existsSync(file("out.pdf"))).toBe(false);
});
