import { chromium } from "playwright-core";
import type { PrintChunk } from "@/printing/document";
import { FONTS } from "../fonts";
import { fontPath } from "../node/font-files";
import { chromiumPath } from "./chromium";

/** Never looked up: requests to it are answered from memory, and all others are refused. */
const ORIGIN = "http://print.invalid/";
const BEYOND_ROBOTO = /[\u0250-\uffff]/;

const FONT_FACES = FONTS.map(
  ({ family, file }) =>
    `@font-face{font-family:${family};font-weight:${file.endsWith("Bold") ? 700 : 400};src:url(${file})}`,
);
const FAMILIES = [...new Set(FONTS.map(({ family }) => family))];

/** Swaps in the stand-in fonts. The page stays hidden until they load, or it would be laid out twice. */
const STAND_IN_STYLE = `<style>${FONT_FACES.join("")}svg{font-family:${FAMILIES.join()}}body{display:none}</style>`;

/** Runs in the page. */
async function showWithFonts(families: string[]): Promise<void> {
  const faces = families.flatMap((family) => [`400 1em ${family}`, `700 1em ${family}`]);
  await Promise.all(faces.map((face) => document.fonts.load(face)));
  document.body.style.display = "block";
}

export interface PdfRenderer {
  /** Calls must not overlap. */
  render(chunk: PrintChunk): Promise<Buffer>;
  close(): Promise<void>;
}

/** Stands in for Android's WebView with the same engine: no scripts, no network, no files. */
export async function startPdfRenderer(): Promise<PdfRenderer> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  let body = "";
  await page.route("**/*", (route) => {
    const url = route.request().url();
    const font = FONTS.find(({ file }) => url === ORIGIN + file);
    if (font) return route.fulfill({ path: fontPath(font) });
    return url === ORIGIN ? route.fulfill({ contentType: "text/html", body }) : route.abort();
  });

  return {
    async render({ html, widthPt, heightPt }) {
      body = html.replace("</head>", `${STAND_IN_STYLE}</head>`);
      await page.goto(ORIGIN);
      await page.evaluate(
        showWithFonts,
        BEYOND_ROBOTO.test(html) ? FAMILIES : FAMILIES.slice(0, 1),
      );
      return page.pdf({ width: `${widthPt / 72}in`, height: `${heightPt / 72}in` });
    },
    close: () => browser.close(),
  };
}
