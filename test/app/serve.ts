import { createServer } from "node:http";
import { fileURLToPath } from "node:url";
import sirv from "sirv";
import { createPdfService } from "../../dev/pdf/service";

const port = Number(process.env.PORT ?? 8181);
const origin = `http://127.0.0.1:${port}`;
const pdf = createPdfService([origin]);
const files = sirv(fileURLToPath(new URL("dist", import.meta.url)), {
  single: true,
  dev: true,
  etag: true,
});

createServer((request, response) =>
  request.url?.startsWith("/pdf?") ? pdf.handle(request, response) : files(request, response),
).listen(port, "127.0.0.1", () => console.log(origin));
process.on("SIGTERM", () => void pdf.close().finally(() => process.exit()));
