import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, expect, test } from "vitest";
import { barcode, element, numberingFill, photo, project, text } from "../builders";
import { FULL_PAGES, MAKERS_GRIDS, measureCells, worstMiss } from "../pdf/cell-places";
import { paperOf } from "../pdf/ink";
import { print } from "../pdf/press";
import { scan } from "../scan";
import { referencePath } from "./reference-path";

const folder = mkdtempSync(path.join(tmpdir(), "peelwell-"));
afterAll(() => rmSync(folder, { recursive: true }));

function render({ html, widthPt, heightPt }) {
  const [page, pdf] = ["page.html", "page.pdf"].map((name) => path.join(folder, name));
  writeFileSync(page, html);
  execFileSync(
    "xvfb-run",
    ["-a", "/usr/bin/python3", referencePath("tools/webkit-print"), page, pdf, widthPt, heightPt],
    { stdio: "pipe" },
  );
  return readFileSync(pdf);
}

const printOnWebKit = (job, parts?) => print(job, parts, { platform: "ios", render });

test.each(Object.keys(MAKERS_GRIDS))(
  "WebKit puts every cell of %s within 0.1 mm, with no extra page",
  async (layoutId) => {
    const measured = await measureCells(layoutId, printOnWebKit);
    expect(measured.pdf.pages).toBe(FULL_PAGES);
    expect(worstMiss(measured)).toBeLessThan(0.1);
  },
);

test("WebKit prints a later page's text, code and photo where Chromium does", async () => {
  const elements = [
    text("Parcel {number}", [2, 2, 30, 8], { align: "right" }),
    barcode("QR", "P{number}", [36, 2, 24, 24]),
    element("photo", [2, 14, 20, 10], { photoId: "photo" }),
  ];
  const job = [
    project({ layoutId: "single-62x29", elements, fill: numberingFill(3) }),
    { photos: [photo()] },
  ];
  const [webKit, chromium] = [(await printOnWebKit(...job)).pdf, (await print(...job)).pdf];
  expect(await scan(await webKit.png(3))).toMatchObject([{ text: "P3" }]);
  const [ours, theirs] = [await paperOf(webKit, 3), await paperOf(chromium, 3)];
  for (const area of [
    [17, 6, 16, 5],
    [12, 19, 11, 6],
  ]) {
    const [one, other] = [ours.centreNear(...area), theirs.centreNear(...area)];
    expect(Math.hypot(one.x - other.x, one.y - other.y)).toBeLessThan(0.3);
  }
});

test("chunks rendered by WebKit merge into one PDF in page order", async () => {
  const { pdf } = await printOnWebKit(
    project({ layoutId: "single-62x29", elements: [text("{number}")], fill: numberingFill(502) }),
  );
  expect(pdf.pages).toBe(502);
  expect([await pdf.words(500), await pdf.words(501)]).toEqual([["500"], ["501"]]);
});
