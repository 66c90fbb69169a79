import { toTimestamp } from '../../../src/domain/dates/calendarDate';
import type { DemoContext } from '../demoContext';
import { getBoilerColor, getChimneyColor, renderScene, type Scene } from '../photoScenes';

/** One house in this many has photos. */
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

export function addPhotos(context: DemoContext): void {
  const filesByArea = {
    fireplace: addSceneFiles(context, getBoilerColor),
    chimney: addSceneFiles(context, getChimneyColor),
  };
  const takenAt = toTimestamp(context.getDate(-365), '09:40');
  for (const house of context.houses.filter((_, index) => index % HOUSE_INTERVAL === 0)) {
    const [fireplace] = house.installations;
    if (!fireplace) continue;
    for (const area of ['fireplace', 'chimney'] as const) {
      const target = { propertyId: house.property.id, installationId: fireplace.id, area };
      context.addRecord('photo', { ...target, ...filesByArea[area], takenAt });
    }
  }
}
