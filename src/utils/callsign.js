import {parseCallsign} from '@ham2k/lib-callsigns';
import {formatCallsign} from './schemas';

/** Removes a module letter or link suffix: "n7tae d" gives N7TAE, and W1AW-R gives W1AW. */
export function removeStationSuffix(text) {
  return formatCallsign(text).split(/[\s-]/)[0];
}

/** Also removes a prefix and a /suffix: F/HB9XYZ/P gives HB9XYZ. */
export function getBaseCallsign(text) {
  const callsign = removeStationSuffix(text);
  return parseCallsign(callsign).baseCall ?? callsign;
}
