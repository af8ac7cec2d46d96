const PHOTO_WIDTH_PX = 960;
const PHOTO_HEIGHT_PX = 1280;
const JPEG_QUALITY = 0.7;
const FRAMING_COUNT = 3;

/** Returns a JPEG data URI of a paper bag at a door. Consecutive photos differ in zoom and in the bag's position. */
export function drawSamplePhoto(launchCount: number): string {
  const canvas = Object.assign(document.createElement('canvas'), {width: PHOTO_WIDTH_PX, height: PHOTO_HEIGHT_PX});
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The canvas has no 2d context');
  }

  const framingIndex = (launchCount - 1) % FRAMING_COUNT;
  const zoom = 1 + framingIndex * 0.22;
  context.translate((PHOTO_WIDTH_PX * (1 - zoom)) / 2, PHOTO_HEIGHT_PX * (1 - zoom));
  context.scale(zoom, zoom);
  drawDoorway(context);
  context.translate(framingIndex * -60, 0);
  drawPaperBag(context);

  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

function drawDoorway(context: CanvasRenderingContext2D): void {
  const floorY = 1008;
  fillShape(context, '#DACBB5', wall => wall.rect(0, 0, PHOTO_WIDTH_PX, floorY));
  fillShape(context, '#A89B8A', floor => floor.rect(0, floorY, PHOTO_WIDTH_PX, PHOTO_HEIGHT_PX - floorY));
  fillShape(context, '#5B7C8A', door => door.rect(176, 0, 608, floorY));
  fillShape(context, '#4F6C79', upperPanel => upperPanel.roundRect(250, 64, 460, 352, 12));
  fillShape(context, '#4F6C79', lowerPanel => lowerPanel.roundRect(250, 512, 460, 416, 12));
  fillShape(context, '#E8C46A', knob => knob.arc(742, 474, 19, 0, 2 * Math.PI));
}

function drawPaperBag(context: CanvasRenderingContext2D): void {
  fillShape(context, '#877C6E', shadow => shadow.ellipse(484, 1172, 198, 26, 0, 0, 2 * Math.PI));
  fillShape(context, '#C99559', bag => bag.addPath(new Path2D('M344 858 H618 L644 1172 H318 Z')));
  fillShape(context, '#FBF6EC', receipt => receipt.rect(420, 954, 122, 134));

  const handle = new Path2D('M414 858 C420 758 542 758 548 858');
  context.strokeStyle = '#94642F';
  context.lineWidth = 16;
  context.lineCap = 'round';
  context.stroke(handle);
}

function fillShape(context: CanvasRenderingContext2D, color: string, buildPath: (path: Path2D) => void): void {
  const path = new Path2D();
  buildPath(path);
  context.fillStyle = color;
  context.fill(path);
}
