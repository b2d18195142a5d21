import {cleanText} from '../text.js';
import {hasHost} from './addresses.js';

// Comments hold raw < and &, which no XML parser accepts.
function getElementText(xml, name) {
  return cleanText(new RegExp(`<${name}>(.*?)</${name}>`, 's').exec(xml)?.[1]);
}

export function parseXlxReflectors(xml) {
  return xml
    .split('<reflector>')
    .slice(1)
    .map(element => ({
      targetId: getElementText(element, 'name'),
      name: getElementText(element, 'comment'),
      description: getElementText(element, 'country'),
      host: getElementText(element, 'lastip'),
    }))
    .filter(row => /^XLX[A-Z0-9]{3}$/.test(row.targetId) && hasHost(row));
}
