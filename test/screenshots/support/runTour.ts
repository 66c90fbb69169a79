import { VIEWPORTS } from '../../journeys/support';
import { captureScene } from './capture';
import { hidePreviewBar, restartApp, type Scene, type Tour } from './scene';

const SELECTED_NAMES = new RegExp(process.env.SCREENS ?? '');

export function listSceneNames(scenes: Scene[]): string[] {
  return scenes.flatMap(({ name, children = [] }) => [name, ...listSceneNames(children)]);
}

export function hasSelectedScene(scenes: Scene[]): boolean {
  return listSceneNames(scenes).some((name) => SELECTED_NAMES.test(name));
}

async function openScene(tour: Tour, { steps, isTabletOnly }: Scene): Promise<void> {
  await tour.page.setViewportSize(isTabletOnly ? VIEWPORTS.tablet : VIEWPORTS.phone);
  for (const step of steps) await step(tour);
}

/** Captures the selected scenes and returns their faults. It restarts after a failed step. */
export async function runTour(tour: Tour, rootScenes: Scene[]): Promise<string[]> {
  const faults: string[] = [];

  function reportFault({ name }: Scene, fault: string): void {
    faults.push(`${name}: ${fault}`);
    console.log(`${tour.language} ${faults.at(-1)}`);
  }

  async function visitScenes(scenes: Scene[], ancestors: Scene[]): Promise<void> {
    for (const scene of scenes.filter((candidate) => hasSelectedScene([candidate]))) {
      try {
        await openScene(tour, scene);
        if (SELECTED_NAMES.test(scene.name)) {
          for (const fault of await captureScene(tour, scene)) reportFault(scene, fault);
        }
        await visitScenes(scene.children ?? [], [...ancestors, scene]);
        await scene.close?.(tour);
      } catch (error) {
        reportFault(scene, String(error));
        await restartApp(tour);
        for (const ancestor of ancestors) await openScene(tour, ancestor);
      }
    }
  }

  await hidePreviewBar(tour);
  await visitScenes(rootScenes, []);
  return faults;
}
