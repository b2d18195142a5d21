import {ConnectionEvent, UnkeyReason} from '../../radio/constants';
import {combineCleanups} from '../../utils/combineCleanups';

/** Around each transmission: haptics, a pause in other work and playback, and time on air. */
export function bindTransmitEffects({
  connection,
  platform: {haptics},
  scheduler,
  player,
  awards,
  reportError,
}) {
  function handleTransmitStart() {
    scheduler.setPaused(true);
    player.pause();
    haptics?.trigger('press');
  }

  function handleTransmitEnd({reason, durationMs}) {
    scheduler.setPaused(false);
    haptics?.trigger(reason === UnkeyReason.RELEASED ? 'release' : 'error');
    awards.addTransmitSeconds(durationMs / 1000).catch(reportError);
  }

  return combineCleanups(
    connection.on(ConnectionEvent.TRANSMIT_START, handleTransmitStart),
    connection.on(ConnectionEvent.TRANSMIT_END, handleTransmitEnd),
    connection.on(ConnectionEvent.TIMEOUT_WARNING, () =>
      haptics?.trigger('warning'),
    ),
    connection.on(ConnectionEvent.PTT_REJECTED, () =>
      haptics?.trigger('error'),
    ),
  );
}
