/**
 * Shares `audioInput` among consumers, `{onSamples, onError}`. The device runs
 * only while it has one. A failure removes every consumer.
 */
export function createMicrophone(audioInput) {
  const consumers = new Set();
  let isRunning = false;
  let needsRestart = false;
  // The device takes one start or stop at a time.
  let lastUpdate = Promise.resolve();

  function handleSamples(samples) {
    consumers.forEach(consumer => consumer.onSamples(samples));
  }

  function handleError(error) {
    const failedConsumers = [...consumers];
    consumers.clear();
    if (isRunning) {
      restart();
    }
    failedConsumers.forEach(consumer => consumer.onError(error));
  }

  async function updateDevice() {
    const shouldStop = isRunning && (needsRestart || consumers.size === 0);
    needsRestart = false;
    if (shouldStop) {
      isRunning = false;
      await audioInput.stop();
    }
    if (!isRunning && consumers.size > 0) {
      await audioInput.start({onSamples: handleSamples, onError: handleError});
      isRunning = true;
    }
  }

  function scheduleUpdate() {
    lastUpdate = lastUpdate.then(updateDevice).catch(handleError);
  }

  function restart() {
    needsRestart = true;
    scheduleUpdate();
  }

  return {
    sampleRate: audioInput.sampleRate,
    restart,

    addConsumer(consumer) {
      consumers.add(consumer);
      scheduleUpdate();
    },

    removeConsumer(consumer) {
      consumers.delete(consumer);
      scheduleUpdate();
    },
  };
}
