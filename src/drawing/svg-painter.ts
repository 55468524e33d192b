import type { Matrix } from "./geometry";
import { INKS } from "./inks";
import type { GroupMark, ImageMark, Mark, PathMark, TextMark } from "./marks";
import { withDirection } from "./text-line";
import { round3 } from "./units";

/** A photo is defined once as a square of this side, and each use scales it to its box. */
const PHOTO_SIDE = 1000;

const MARKUP = /[<>&]/;

export interface SvgPainter {
  paint(marks: readonly Mark[]): string;
  /** The photos that the marks painted so far refer to. */
  photoIds(): string[];
  /** What those marks share, for a `<defs>` anywhere in the same document. */
  definitions(photoUris: ReadonlyMap<string, string>): string;
}

export function createSvgPainter(): SvgPainter {
  const uses = new Map<GroupMark, string>();
  const photos = new Map<string, string>();
  let shared = "";

  function paint(marks: readonly Mark[]): string {
    let svg = "";
    for (const mark of marks) {
      if (mark.kind === "text") svg += textElement(mark);
      else if (mark.kind === "path") svg += pathElement(mark);
      else if (mark.kind === "image") svg += imageElement(mark);
      else svg += mark.repeated ? reference(mark) : groupElement(mark);
    }
    return svg;
  }

  let nextId = 0;
  function define(tag: string, content: string): string {
    const id = `d${nextId++}`;
    shared += `<${tag} id="${id}">${content}</${tag}>`;
    return id;
  }

  function reference(group: GroupMark): string {
    const use = uses.get(group) ?? `<use href="#${define("g", groupElement(group))}"/>`;
    uses.set(group, use);
    return use;
  }

  const clips = new Map<string, string>();
  function groupElement({ marks, transform, clip }: GroupMark): string {
    let attributes = transform ? ` transform="${transformList(transform)}"` : "";
    if (clip) {
      const id = clips.get(clip) ?? define("clipPath", `<path d="${clip}"/>`);
      clips.set(clip, id);
      attributes += ` clip-path="url(#${id})"`;
    }
    return attributes ? `<g${attributes}>${paint(marks)}</g>` : paint(marks);
  }

  function imageElement({ photoId, x, y, width, height }: ImageMark): string {
    const id = photos.get(photoId) ?? `p${photos.size}`;
    photos.set(photoId, id);
    const transform = transformList([width / PHOTO_SIDE, 0, 0, height / PHOTO_SIDE, x, y]);
    return `<use href="#${id}" transform="${transform}"/>`;
  }

  function definitions(photoUris: ReadonlyMap<string, string>): string {
    const square = `width="${PHOTO_SIDE}" height="${PHOTO_SIDE}" preserveAspectRatio="none"`;
    const images = [...photos].map(
      ([photoId, id]) => `<image id="${id}" ${square} href="${photoUris.get(photoId) ?? ""}"/>`,
    );
    return images.join("") + shared;
  }

  return { paint, definitions, photoIds: () => [...photos.keys()] };
}

function transformList([a, b, c, d, e, f]: Matrix): string {
  const shift = `${round3(e)} ${round3(f)}`;
  if (a === 1 && b === 0 && c === 0 && d === 1) return `translate(${shift})`;
  // A scale multiplies lengths as long as the page, so it needs more digits than they do.
  return `matrix(${[a, b, c, d].map((scale) => Math.round(scale * 1e7) / 1e7).join(" ")} ${shift})`;
}

function pathElement({ d, fill = "none", stroke }: PathMark): string {
  let attributes = fill === INKS.black ? "" : ` fill="${fill}"`;
  if (stroke) attributes += ` stroke="${stroke.color}" stroke-width="${round3(stroke.width)}"`;
  if (stroke?.round) attributes += ` stroke-linecap="round" stroke-linejoin="round"`;
  return `<path d="${d}"${attributes}/>`;
}

function textElement({ text, x, y, width, size, bold, color }: TextMark): string {
  const style =
    (bold ? ` font-weight="700"` : "") + (color === INKS.black ? "" : ` fill="${color}"`);
  return (
    `<text x="${round3(x)}" y="${round3(y)}" font-size="${round3(size)}"${style}` +
    ` textLength="${round3(width)}" lengthAdjust="spacingAndGlyphs">${escapeText(withDirection(text))}</text>`
  );
}

export function escapeText(text: string): string {
  if (!MARKUP.test(text)) return text;
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}
