import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";
import { MM_PER_POINT } from "@/drawing/units";

/** Reads a PDF with PDF.js. Pages count from 1, and places are millimetres from the top left. */
export async function readPdf(bytes: Uint8Array) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;

  async function texts(number = 1) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: MM_PER_POINT });
    const { items } = await page.getTextContent();
    return items
      .filter((item) => item.str.trim() !== "")
      .map(({ str, transform, width }) => {
        const [x, y] = viewport.convertToViewportPoint(transform[4], transform[5]);
        return {
          text: str,
          x,
          y,
          width: width * MM_PER_POINT,
          sizePt: Math.hypot(transform[2], transform[3]),
        };
      });
  }

  return {
    pages: pdf.numPages,
    texts,
    words: async (number = 1) => (await texts(number)).map(({ text }) => text),
    sizePt: async () => (await pdf.getPage(1)).view.slice(2),
    async png(number = 1, dpi = 300): Promise<Buffer> {
      const page = await pdf.getPage(number);
      const viewport = page.getViewport({ scale: dpi / 72 });
      const { canvas } = pdf.canvasFactory.create(
        Math.ceil(viewport.width),
        Math.ceil(viewport.height),
      );
      await page.render({ canvas, viewport }).promise;
      return canvas.toBuffer("image/png");
    },
  };
}
