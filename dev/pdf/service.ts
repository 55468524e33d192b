import type { IncomingMessage, ServerResponse } from "node:http";
import { text } from "node:stream/consumers";
import { z } from "zod";
import { createQueue } from "@/base/queue";
import { type PdfRenderer, startPdfRenderer } from "./renderer";

const points = z.coerce.number().int().positive().max(14_400);
const sizeSchema = z.object({ width: points, height: points });

interface PdfService {
  /** Answers a POST of HTML with its PDF. */
  handle(request: IncomingMessage, response: ServerResponse): Promise<void>;
  close(): Promise<void>;
}

/** Only pages from `appOrigins` are served. Chromium starts with the first request. */
export function createPdfService(appOrigins: string[]): PdfService {
  const inTurn = createQueue();
  let renderer: PdfRenderer | undefined;

  async function close(): Promise<void> {
    await renderer?.close();
    renderer = undefined;
  }

  async function render(request: IncomingMessage): Promise<Buffer> {
    const { width, height } = sizeSchema.parse(
      Object.fromEntries(new URL(request.url ?? "", "http://localhost").searchParams),
    );
    const html = await text(request);
    renderer ??= await startPdfRenderer();
    return renderer
      .render({ html, widthPt: width, heightPt: height })
      .catch(async (error: unknown) => {
        await close();
        throw error;
      });
  }

  async function handle(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { origin = "" } = request.headers;
    if (request.method !== "POST" || !appOrigins.includes(origin)) {
      response.writeHead(403).end();
      return;
    }
    response.setHeader("Access-Control-Allow-Origin", origin);
    try {
      const pdf = await inTurn(() => render(request));
      response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdf);
    } catch (error) {
      response
        .writeHead(500, { "Content-Type": "text/plain" })
        .end(error instanceof Error ? error.message : "");
    }
  }

  return { handle, close };
}
