import {source as axeSource} from 'axe-core';
import {TOURS} from '../../dev/tours';
import {runTour} from '../../dev/tours/runTour';
import {installPreviewRig} from '../helpers/e2e/installPreviewRig';

// Waits two frames, for the theme to render.
const AUDIT_SCRIPT = `(async () => {
  await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  return (await axe.run({resultTypes: ['violations']})).violations;
})()`;

const rig = installPreviewRig();

async function findViolations(page, sceneName) {
  if (await page.evaluate('!window.axe')) {
    await page.evaluate(axeSource);
  }
  const descriptions = [];
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({colorScheme});
    const violations = await page.evaluate(AUDIT_SCRIPT);
    descriptions.push(
      ...violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .map(
          ({id, nodes: [node]}) =>
            `${sceneName} (${colorScheme}): ${id}: ${node.html} ${node.failureSummary}`,
        ),
    );
  }
  return descriptions;
}

test.each(Object.keys(TOURS))(
  'the %s screens have no serious axe violation in either theme',
  async tourName => {
    const violations = [];

    await runTour(TOURS[tourName], {
      rig,
      onScene: async (page, sceneName) =>
        violations.push(...(await findViolations(page, sceneName))),
    });

    expect(violations).toEqual([]);
  },
);
