import {redactSecrets} from '../../utils/redactSecrets';

const MAX_LINE_COUNT = 300;
const MAX_LINE_LENGTH = 300;

function formatDetails(details) {
  if (details instanceof Error) {
    return `${details.code ?? details.name}: ${details.message}`;
  }
  return JSON.stringify(redactSecrets(details)) ?? '';
}

/** A ring buffer of recent events, held in memory only. */
export function createDiagnosticLog() {
  const lines = [];
  let nextIndex = 0;

  return {
    /** `details` is an Error or plain data. */
    record(category, message, details) {
      const event = redactSecrets(`${message} ${formatDetails(details)}`);
      const line = `${new Date().toISOString()} ${category}: ${event}`;
      lines[nextIndex] = line
        .replace(/\s+/g, ' ')
        .trim()
        .slice(0, MAX_LINE_LENGTH);
      nextIndex = (nextIndex + 1) % MAX_LINE_COUNT;
    },

    clear() {
      lines.length = 0;
      nextIndex = 0;
    },

    /** Oldest line first. Redacts again, for secrets registered after a line was recorded. */
    getText: () =>
      redactSecrets([
        ...lines.slice(nextIndex),
        ...lines.slice(0, nextIndex),
      ]).join('\n'),
  };
}
