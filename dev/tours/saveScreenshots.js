import path from 'node:path';
import {startPreviewRig} from '../preview/startPreviewRig';
import {TOURS} from './index';
import {runTour} from './runTour';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LAYOUT_DELAY_MS = 250;
// The last one is the viewport that tours run in.
const VIEWPORTS = {
  wide: {width: 1180, height: 780},
  landscape: {width: 800, height: 360},
  small: {width: 360, height: 640},
  phone: {width: 390, height: 844},
};

async function saveScene(page, sceneName) {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          `${viewportName}-${colorScheme}`,
          `${sceneName}.png`,
        ),
      });
    }
  }
}

/** Saves each scene of the tours in `tourNames`, or of all tours if it is empty. */
export async function saveScreenshots({ports, tourNames}) {
  const rig = await startPreviewRig({ports});
  try {
    for (const tourName of tourNames.length > 0
      ? tourNames
      : Object.keys(TOURS)) {
      await runTour(TOURS[tourName], {
        rig,
        onScene: (page, name) => saveScene(page, `${tourName}-${name}`),
      });
      console.log(`Saved ${tourName} in ${OUTPUT_DIRECTORY}.`);
    }
  } finally {
    await rig.close();
  }
}
