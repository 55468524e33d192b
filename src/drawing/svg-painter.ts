import { type Matrix, placement } from "./geometry";
import { INKS } from "./inks";
import type { GroupMark, ImageMark, Mark, PathMark, TextMark } from "./marks";
import { withDirection } from "./text-line";
import { round3 } from "./units";

/** A photo is defined once as a square of this side, and each use scales it to its box. */
const PHOTO_SIDE = 1000;

const IDENTITY = placement(0, 0);
const MARKUP = /[<>&]/;

export interface SvgPainter {
  paint(marks: readonly Mark[]): string;
  /** The photos that the marks painted so far refer to. */
  photoIds(): string[];
  /** What those marks share, for a `<defs>` anywhere in the same document. */
  definitions(photoUris: ReadonlyMap<string, string>): string;
}

export function createSvgPainter(): SvgPainter {
  const defined = new Map<GroupMark | string, string>();
  const photos = new Map<string, string>();
  let shared = "";

  /** `dx` and `dy` stand for the groups above that only move things: each element slows the engine. */
  function paint(marks: readonly Mark[], dx = 0, dy = 0): string {
    let svg = "";
    for (const mark of marks) {
      if (mark.kind === "text") svg += textElement(mark, dx, dy);
      else if (mark.kind === "path") svg += pathElement(mark, transformAttribute(IDENTITY, dx, dy));
      else if (mark.kind === "image") svg += imageElement(mark, dx, dy);
      else if (mark.repeated) svg += repeatElement(mark, dx, dy);
      else svg += serializeGroup(mark, dx, dy);
    }
    return svg;
  }

  function define(key: GroupMark | string, tag: string, content: string): string {
    const id = `d${defined.size}`;
    defined.set(key, id);
    shared += `<${tag} id="${id}">${content}</${tag}>`;
    return id;
  }

  function repeatElement(group: GroupMark, dx: number, dy: number): string {
    const id = defined.get(group) ?? define(group, "g", serializeGroup(group, 0, 0));
    return `<use href="#${id}"${transformAttribute(IDENTITY, dx, dy)}/>`;
  }

  function serializeGroup(
    { marks, transform = IDENTITY, clip }: GroupMark,
    dx: number,
    dy: number,
  ): string {
    if (!clip && onlyMoves(transform)) return paint(marks, dx + transform[4], dy + transform[5]);
    // A single path takes the transform itself, which saves Chromium one element per barcode.
    if (!clip && marks.length === 1 && marks[0]?.kind === "path") {
      return pathElement(marks[0], transformAttribute(transform, dx, dy));
    }
    const clipId = clip && (defined.get(clip) ?? define(clip, "clipPath", `<path d="${clip}"/>`));
    const clipping = clipId ? ` clip-path="url(#${clipId})"` : "";
    return `<g${transformAttribute(transform, dx, dy)}${clipping}>${paint(marks)}</g>`;
  }

  function imageElement(
    { photoId, x, y, width, height }: ImageMark,
    dx: number,
    dy: number,
  ): string {
    const id = photos.get(photoId) ?? `p${photos.size}`;
    photos.set(photoId, id);
    const transform = placement(x, y, width / PHOTO_SIDE, height / PHOTO_SIDE);
    return `<use href="#${id}"${transformAttribute(transform, dx, dy)}/>`;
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

function onlyMoves(matrix: Matrix): boolean {
  return matrix[0] === 1 && matrix[3] === 1 && matrix[1] === 0 && matrix[2] === 0;
}

function transformAttribute(matrix: Matrix, dx: number, dy: number): string {
  const shift = `${round3(matrix[4] + dx)} ${round3(matrix[5] + dy)}`;
  if (onlyMoves(matrix)) return shift === "0 0" ? "" : ` transform="translate(${shift})"`;
  return ` transform="matrix(${matrix.slice(0, 4).map(roundScale).join(" ")} ${shift})"`;
}

/** A scale multiplies lengths as long as the page, so it needs more digits than they do. */
function roundScale(scale: number): number {
  return Math.round(scale * 1e7) / 1e7;
}

function pathElement({ d, fill = "none", stroke }: PathMark, transform: string): string {
  let attributes = fill === INKS.black ? transform : `${transform} fill="${fill}"`;
  if (stroke) attributes += ` stroke="${stroke.color}"`;
  if (stroke && stroke.width !== 1) attributes += ` stroke-width="${round3(stroke.width)}"`;
  if (stroke?.round) attributes += ` stroke-linecap="round" stroke-linejoin="round"`;
  return `<path d="${d}"${attributes}/>`;
}

function textElement(
  { text, x, y, width, size, bold, color }: TextMark,
  dx: number,
  dy: number,
): string {
  const style =
    (bold ? ` font-weight="700"` : "") + (color === INKS.black ? "" : ` fill="${color}"`);
  return (
    `<text x="${round3(x + dx)}" y="${round3(y + dy)}" font-size="${round3(size)}"${style}` +
    ` textLength="${round3(width)}" lengthAdjust="spacingAndGlyphs">` +
    `${escapeText(withDirection(text))}</text>`
  );
}

export function escapeText(text: string): string {
  if (!MARKUP.test(text)) return text;
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}
