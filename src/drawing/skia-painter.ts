import type { SkCanvas, SkImage, SkPath, SkPicture } from "@shopify/react-native-skia";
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

interface Easel {
  canvas: SkCanvas;
  graphics: Graphics;
  images: Images;
}

/** Marks on a surface of `width` by `height` millimetres. */
export interface Drawing extends Size {
  marks: readonly Mark[];
}

export function recordPicture(drawing: Drawing, graphics: Graphics, images: Images): SkPicture {
  const { width, height } = drawing;
  const recorder = graphics.skia.PictureRecorder();
  const canvas = recorder.beginRecording({
    x: -width,
    y: -height,
    width: width * 3,
    height: height * 3,
  });
  paintMarks({ canvas, graphics, images }, drawing.marks);
  return recorder.finishRecordingAsPicture();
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
  paintMarks({ canvas, graphics, images }, drawing.marks);
  surface.flush();
  const snapshot = surface.makeImageSnapshot();
  const png = snapshot.encodeToBase64();
  snapshot.dispose();
  surface.dispose();
  return png;
}

function paintMarks(easel: Easel, marks: readonly Mark[]): void {
  for (const mark of marks) {
    if (mark.kind === "path") paintPath(easel, mark);
    else if (mark.kind === "text") paintText(easel, mark);
    else if (mark.kind === "image") paintImage(easel, mark);
    else paintGroup(easel, mark);
  }
}

function withPath({ skia }: Graphics, d: string, draw: (path: SkPath) => void): void {
  const path = skia.Path.MakeFromSVGString(d);
  if (!path) throw new Error(`Bad path data: ${d.slice(0, 40)}`);
  draw(path);
  path.dispose();
}

function paintPath({ canvas, graphics }: Easel, { d, fill, stroke }: PathMark): void {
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

function paintText({ canvas, graphics }: Easel, mark: TextMark): void {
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

function paintImage({ canvas, images }: Easel, { photoId, x, y, width, height }: ImageMark): void {
  const image = images.get(photoId);
  if (!image) return;
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(image, whole, { x, y, width, height }, FILTER_LINEAR, FILTER_LINEAR);
}

function paintGroup(easel: Easel, { marks, transform, clip }: GroupMark): void {
  const { canvas, graphics } = easel;
  canvas.save();
  if (transform) {
    const [a, b, c, d, e, f] = transform;
    canvas.concat(graphics.skia.Matrix([a, c, e, b, d, f, 0, 0, 1]));
  }
  if (clip) withPath(graphics, clip, (path) => canvas.clipPath(path, CLIP_INTERSECT, true));
  paintMarks(easel, marks);
  canvas.restore();
}
