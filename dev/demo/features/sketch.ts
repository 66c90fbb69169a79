import type { Mark, Stamp } from '../../../src/domain/drawing/marks';
import { getSketchId } from '../../../src/services/sketch/roofSketch';
import type { DemoContext } from '../demoContext';
import type { Random } from '../random';

/** One house in this many has a sketch. */
const HOUSE_INTERVAL = 12;

export function addSketches({ houses, addRecord, random }: DemoContext): void {
  for (const { property } of houses.filter((_, index) => index % HOUSE_INTERVAL === 0)) {
    const paths = drawRoof(random, property.street);
    addRecord('roofSketch', { id: getSketchId(property.id), propertyId: property.id, paths });
  }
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
