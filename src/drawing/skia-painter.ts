import type { SkCanvas, SkImage, SkPath, SkPicture } from "@shopify/react-native-skia";
import type { Pace } from "@/base/pace";
import type { Size } from "./geometry";
import type { Graphics } from "./graphics";
import type { GroupMark, ImageMark, Mark, PathMark, TextMark } from "./marks";
import { shapeLine, SHAPING_SIZE } from "./text-line";

// Skia's enums live in its root module, which only loads inside the app.
const STYLE_STROKE = 1;
const ROUND = 1;
const CLIP_INTERSECT = 1;
const FILTER_LINEAR = 1;

/** Decoded photos by id. One that is absent is left blank. */
export type Images = ReadonlyMap<string, SkImage>;

interface PaintContext {
  canvas: SkCanvas;
  graphics: Graphics;
  images: Images;
}

/** Marks on a surface of `width` by `height` millimetres. */
export interface Drawing extends Size {
  marks: readonly Mark[];
}

export function recordPicture(drawing: Drawing, graphics: Graphics, images: Images): SkPicture {
  const { recorder, commands } = beginRecording(drawing, graphics, images);
  for (const runCommand of commands) runCommand();
  return recorder.finishRecordingAsPicture();
}

/** Like `recordPicture`, for drawings too large to record within one frame. */
export async function recordPictureInSlices(
  drawing: Drawing,
  graphics: Graphics,
  images: Images,
  pace: Pace,
): Promise<SkPicture> {
  const { recorder, commands } = beginRecording(drawing, graphics, images);
  for (const [index, runCommand] of commands.entries()) {
    runCommand();
    if (pace.due()) await pace.rest(index / commands.length);
  }
  return recorder.finishRecordingAsPicture();
}

function beginRecording({ width, height, marks }: Drawing, graphics: Graphics, images: Images) {
  const recorder = graphics.skia.PictureRecorder();
  const bounds = { x: -width, y: -height, width: width * 3, height: height * 3 };
  const canvas = recorder.beginRecording(bounds);
  return { recorder, commands: createDrawCommands({ canvas, graphics, images }, marks) };
}

/** The drawing stretched over `pixels`, as a PNG in base64. */
export function renderPng(
  drawing: Drawing,
  pixels: Size,
  graphics: Graphics,
  images: Images,
): string {
  const surface = graphics.skia.Surface.Make(pixels.width, pixels.height);
  if (!surface) throw new Error(`No memory for a picture of ${pixels.width} × ${pixels.height} px`);
  const canvas = surface.getCanvas();
  canvas.clear(graphics.skia.Color("transparent"));
  canvas.scale(pixels.width / drawing.width, pixels.height / drawing.height);
  const commands = createDrawCommands({ canvas, graphics, images }, drawing.marks);
  for (const runCommand of commands) runCommand();
  surface.flush();
  const snapshot = surface.makeImageSnapshot();
  const png = snapshot.encodeToBase64();
  snapshot.dispose();
  surface.dispose();
  return png;
}

/** Flattens `marks` into calls that draw them when run in order. */
function createDrawCommands(context: PaintContext, marks: readonly Mark[]): (() => void)[] {
  return marks.flatMap((mark) => {
    if (mark.kind === "path") return () => paintPath(context, mark);
    if (mark.kind === "text") return () => paintText(context, mark);
    if (mark.kind === "image") return () => paintImage(context, mark);
    return [
      () => beginGroup(context, mark),
      ...createDrawCommands(context, mark.marks),
      () => context.canvas.restore(),
    ];
  });
}

function withPath({ skia }: Graphics, d: string, draw: (path: SkPath) => void): void {
  const path = skia.Path.MakeFromSVGString(d);
  if (!path) throw new Error(`Bad path data: ${d.slice(0, 40)}`);
  draw(path);
  path.dispose();
}

function paintPath({ canvas, graphics }: PaintContext, { d, fill, stroke }: PathMark): void {
  const paint = graphics.skia.Paint();
  withPath(graphics, d, (path) => {
    if (fill) {
      paint.setColor(graphics.skia.Color(fill));
      canvas.drawPath(path, paint);
    }
    if (!stroke) return;
    paint.setColor(graphics.skia.Color(stroke.color));
    paint.setStyle(STYLE_STROKE);
    paint.setStrokeWidth(stroke.width);
    if (stroke.round) {
      paint.setStrokeCap(ROUND);
      paint.setStrokeJoin(ROUND);
    }
    canvas.drawPath(path, paint);
  });
  paint.dispose();
}

function paintText({ canvas, graphics }: PaintContext, mark: TextMark): void {
  const paragraph = shapeLine(graphics, mark);
  const [line] = paragraph.getLineMetrics();
  const natural = paragraph.getMaxIntrinsicWidth();
  if (line && natural > 0) {
    canvas.save();
    canvas.translate(mark.x, mark.y);
    canvas.scale(mark.width / natural, mark.size / SHAPING_SIZE);
    paragraph.paint(canvas, 0, -line.baseline);
    canvas.restore();
  }
  paragraph.dispose();
}

function paintImage(
  { canvas, images }: PaintContext,
  { photoId, x, y, width, height }: ImageMark,
): void {
  const image = images.get(photoId);
  if (!image) return;
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(image, whole, { x, y, width, height }, FILTER_LINEAR, FILTER_LINEAR);
}

function beginGroup({ canvas, graphics }: PaintContext, { transform, clip }: GroupMark): void {
  canvas.save();
  if (transform) {
    const [a, b, c, d, e, f] = transform;
    canvas.concat(graphics.skia.Matrix([a, c, e, b, d, f, 0, 0, 1]));
  }
  if (clip) withPath(graphics, clip, (path) => canvas.clipPath(path, CLIP_INTERSECT, true));
}
