import {source as axeSource} from 'axe-core';
import {TOURS} from '../../dev/tours';
import {runTour} from '../../dev/tours/runTour';
import {installPreviewRig} from '../helpers/e2e/installPreviewRig';

// Waits for the theme to render and for sheets to fade in, since both change contrast.
const AUDIT_SCRIPT = `(async () => {
  await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const finiteAnimations = document.getAnimations().filter(({effect}) => effect.getTiming().iterations === 1);
  await Promise.allSettled(finiteAnimations.map(animation => animation.finished));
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
            `${sceneName} (${colorScheme}): ${id}: ${node.failureSummary} ${node.html}`,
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
