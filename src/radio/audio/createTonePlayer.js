import {REST_HZ, synthesizeTone} from './tones';

/** From queueing a sound to capturing it, over a slow Bluetooth route. */
const MAX_ECHO_DELAY_MS = 400;

/** Plays one tone at a time on its own output stream. */
export function createTonePlayer(audioOutput) {
  const stream = audioOutput.openStream();
  let recentNotes = [];

  const getEchoDurationMs = ({endsAt}) =>
    endsAt + MAX_ECHO_DELAY_MS - Date.now();

  function stopTone() {
    const now = Date.now();
    stream.clear();
    recentNotes = recentNotes
      .filter(note => note.startsAt < now && getEchoDurationMs(note) > 0)
      .map(note => ({...note, endsAt: Math.min(note.endsAt, now)}));
  }

  return {
    /**
     * Returns the `{frequencyHz, durationMs}` that the microphone may pick up
     * from now on, from `tone` and from the tones just before it.
     */
    play(tone) {
      stopTone();
      stream.enqueue(synthesizeTone(tone));
      let startsAt = Date.now();
      for (const [frequencyHz, durationMs] of tone) {
        const endsAt = startsAt + durationMs;
        if (frequencyHz !== REST_HZ) {
          recentNotes.push({frequencyHz, startsAt, endsAt});
        }
        startsAt = endsAt;
      }
      return recentNotes.map(note => ({
        frequencyHz: note.frequencyHz,
        durationMs: getEchoDurationMs(note),
      }));
    },

    close: () => stream.close(),
  };
}
