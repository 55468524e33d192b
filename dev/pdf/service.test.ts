import { once } from "node:events";
import { createServer } from "node:http";
import { afterAll, expect, test } from "vitest";
import { readPdf } from "../../test/read-pdf";
import { createPdfService } from "./service";

const APP = "http://localhost:8081";
const service = createPdfService([APP]);
const paths = [];
const server = createServer((request, response) => {
  paths.push(request.url);
  return service.handle(request, response);
});
await once(server.listen(0, "127.0.0.1"), "listening");
const address = `http://127.0.0.1:${server.address().port}`;
afterAll(() => Promise.all([service.close(), server.close()]));

const post = (origin, body) =>
  fetch(`${address}/?width=200&height=200`, { method: "POST", headers: { origin }, body });

test("another origin is refused", async () => {
  expect((await post("http://localhost:9999", "<p>Hello")).status).toBe(403);
});

test("a page runs no script, and loads nothing from the network or the disk", async () => {
  const html = `<p>Hello<script>document.write("script")</script><img alt="" src="${address}/picture"><iframe src="${import.meta.url}"></iframe>`;
  const pdf = await readPdf(await (await post(APP, html)).arrayBuffer());
  expect(await pdf.words()).toEqual(["Hello"]);
  expect(paths).not.toContain("/picture");
});
