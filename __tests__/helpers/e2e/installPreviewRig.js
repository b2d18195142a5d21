import {getPorts} from '../../../dev/ports';
import {startPreviewRig} from '../../../dev/preview/startPreviewRig';
import './locatorMatchers';

/**
 * Returns the calling file's preview rig, which is filled in before its first
 * test. Devices close after each test unless the file `sharesDevices`.
 */
export function installPreviewRig({sharesDevices = false} = {}) {
  const registerCleanup = sharesDevices ? afterAll : afterEach;
  const rig = {};
  beforeAll(async () => {
    Object.assign(rig, await startPreviewRig({ports: getPorts()}));
  });
  registerCleanup(() => rig.closeDevices());
  afterAll(() => rig.close());
  return rig;
}
