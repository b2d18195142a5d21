/** Runs `tour` on `rig`, calling `onScene(page, name)` at each screen state that it reaches. */
export async function runTour(tour, {rig, onScene}) {
  const addShowScene = device => ({
    ...device,
    showScene: name => onScene(device.page, name),
  });

  /** The user's theme follows the browser's color scheme, so a scene can be seen in both. */
  async function openSignedInDevice({populate, ...options} = {}) {
    const device = await rig.openSignedInDevice({
      ...options,
      async populate(services, seedOptions) {
        await services.settings.update({theme: 'system'});
        await populate?.(services, seedOptions);
      },
    });
    return addShowScene(device);
  }

  try {
    await tour({
      openDevice: async () => addShowScene(await rig.openDevice()),
      openSignedInDevice,
      addRemoteStation: rig.addRemoteStation,
    });
  } finally {
    await rig.closeDevices();
  }
}
