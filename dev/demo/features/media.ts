import { toTimestamp } from '../../../src/domain/dates/calendarDate';
import type { Mark, Stamp } from '../../../src/domain/drawing/marks';
import { getSketchId } from '../../../src/services/sketch/roofSketch';
import type { DemoContext, DemoHouse } from '../demoContext';
import { getBoilerColor, getChimneyColor, renderScene, type Scene } from '../photoScenes';
import type { Random } from '../random';

/** One house in this many has photos and a sketch. */
const HOUSE_INTERVAL = 12;

interface PhotoFiles {
  originalUri: string;
  editedUri: string;
  thumbnailUri: string;
}

const jpegsByScene = new Map<Scene, { full: Uint8Array; thumbnail: Uint8Array }>();

function addSceneFiles({ addFile }: DemoContext, scene: Scene): PhotoFiles {
  const jpegs = jpegsByScene.get(scene) ?? {
    full: renderScene(scene, 640),
    thumbnail: renderScene(scene, 240),
  };
  jpegsByScene.set(scene, jpegs);
  const fileKey = addFile(jpegs.full, 'jpg');
  return {
    originalUri: fileKey,
    editedUri: fileKey,
    thumbnailUri: addFile(jpegs.thumbnail, 'jpg'),
  };
}

export function addMedia(context: DemoContext): void {
  const filesByArea = {
    fireplace: addSceneFiles(context, getBoilerColor),
    chimney: addSceneFiles(context, getChimneyColor),
  };
  const takenAt = toTimestamp(context.getDate(-365), '09:40');
  for (const house of context.houses.filter((_, index) => index % HOUSE_INTERVAL === 0)) {
    addSketch(context, house);
    const [fireplace] = house.installations;
    if (!fireplace) continue;
    for (const area of ['fireplace', 'chimney'] as const) {
      const target = { propertyId: house.property.id, installationId: fireplace.id, area };
      context.addRecord('photo', { ...target, ...filesByArea[area], takenAt });
    }
  }
}

function addSketch({ addRecord, random }: DemoContext, { property }: DemoHouse): void {
  const paths = drawRoof(random, property.street);
  addRecord('roofSketch', { id: getSketchId(property.id), propertyId: property.id, paths });
}

function drawLine(id: string, size: number, coordinates: number[]): Mark {
  return { id, kind: 'line', color: 'black', size, coordinates };
}

function drawStamp(stamp: Stamp, x: number, y: number, angle = 0): Mark {
  return { id: stamp, kind: 'stamp', color: 'black', size: 100, stamp, x, y, angle };
}

/** A hipped or a gabled roof from above. */
function drawRoof(random: Random, street: string): Mark[] {
  const hipDepth = random.pickItem([0, 130, 170]);
  const [ridgeStart, ridgeEnd] = [100 + hipDepth, 800 - hipDepth];
  const chimneyX = random.getInteger(480, 560);
  return [
    drawLine('rearEaves', 7, [100, 250, 800, 250]),
    drawLine('frontEaves', 7, [100, 700, 800, 700]),
    drawLine('leftEdge', 7, [100, 250, 100, 700]),
    drawLine('rightEdge', 7, [800, 250, 800, 700]),
    drawLine('ridge', 7, [ridgeStart, 475, ridgeEnd, 475]),
    ...[250, 700].flatMap((y) => [
      drawLine(`leftHip${y}`, 3, [100, y, ridgeStart, 475]),
      drawLine(`rightHip${y}`, 3, [800, y, ridgeEnd, 475]),
    ]),
    drawStamp('chimney', chimneyX, 410),
    drawStamp('hatch', chimneyX, 560),
    drawStamp('roofWindow', 330, 610),
    drawStamp('northArrow', 890, 300, 15 * random.getInteger(0, 3)),
    { id: 'height', kind: 'text', color: 'red', size: 42, text: 'Kopf 1,2 m', x: chimneyX, y: 325 },
    { id: 'street', kind: 'text', color: 'blue', size: 42, text: street, x: 450, y: 770 },
  ];
}
