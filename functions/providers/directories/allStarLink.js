import {cleanText, isNumeric, joinText, splitLines} from '../text.js';

// Most descriptions are only a frequency, which does not name a node.
const FREQUENCY_PATTERN = /^\d{2,4}[.,]\d/;

/** Lines of node|callsign|description|location. A value can hold further pipes. */
export function parseAllStarNodes(text) {
  return splitLines(text, '|')
    .filter(fields => fields.length >= 4 && isNumeric(fields[0]))
    .map(([node, callsign, description, ...location]) => ({
      targetId: node,
      name: FREQUENCY_PATTERN.test(description)
        ? joinText([callsign, description], ' ')
        : cleanText(description || callsign || `Node ${node}`),
      description: joinText([callsign, ...location]),
    }));
}
