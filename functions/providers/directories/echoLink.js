import {parse} from 'node-html-parser';
import {cleanText, isNumeric, joinText} from '../text.js';

const COLUMN_COUNT = 5;
// A location ends in the number of connected stations: "[2/20]" or "(13)". The
// server cuts it at a fixed length, so a number counts only if something follows it.
const COUNT_PATTERN = /\[(\d+)(?:\]|\/\d*\]?)$|\((\d{1,3})\)$/;
const TRUNCATED_COUNT_PATTERN = /\[\d*$/;

function createRow([callsign, locationText, status, , node]) {
  const match = COUNT_PATTERN.exec(locationText);
  const location = locationText
    .replace(match ? COUNT_PATTERN : TRUNCATED_COUNT_PATTERN, '')
    .trim();
  return {
    targetId: callsign,
    name: location || callsign,
    description: joinText([
      isNumeric(node) ? `Node ${node}` : '',
      status === 'BUSY' ? 'Busy' : '',
    ]),
    activeCount: match && Number(match[1] ?? match[2]),
  };
}

/** HTML tables with the columns Call, Location, Status, Time and Node. */
export function parseEchoLinkLogins(html) {
  return parse(html)
    .querySelectorAll('tr')
    .map(tableRow => tableRow.children.filter(cell => cell.tagName === 'TD'))
    .filter(cells => cells.length === COLUMN_COUNT)
    .map(cells => createRow(cells.map(cell => cleanText(cell.rawText))));
}
