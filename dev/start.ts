import { fork } from "node:child_process";
import { createServer } from "node:http";
import { createRequire } from "node:module";
import { chromiumPath } from "./pdf/chromium";
import { createPdfService } from "./pdf/service";

const port = Number(process.env.PORT ?? 8081);
const pdfPort = port + 1;

try {
  chromiumPath();
} catch (error) {
  console.warn(error instanceof Error ? error.message : error);
}

const pdf = createPdfService([`http://localhost:${port}`, `http://127.0.0.1:${port}`]);
const server = createServer(pdf.handle);

server.on("error", (error) => {
  console.error(
    `${error.message}\nPeelwell needs ports ${port} and ${pdfPort}. Set PORT to use another pair.`,
  );
  process.exit(1);
});

server.listen(pdfPort, "127.0.0.1", () => {
  const expo = fork(
    createRequire(import.meta.url).resolve("expo/bin/cli"),
    ["start", "dev", "--web", "--localhost", "--port", String(port)],
    { execArgv: [], env: { ...process.env, EXPO_PUBLIC_PDF_URL: `http://127.0.0.1:${pdfPort}/` } },
  );
  process.on("SIGTERM", () => expo.kill());
  expo.on("exit", (code) => void pdf.close().finally(() => process.exit(code)));
});
