import {memoize} from '../../../utils/memoize';
import {SUBMODE_LISTS_BY_MODE} from './adifModeTable';

const DIGITAL_VOICE = 'DIGITALVOICE';
/** ADIF has no submode for it, so it is named in a comment. */
export const P25 = 'P25';

// Operators name these by their submode: DMR and FT4, not DIGITALVOICE and MFSK.
const GROUP_MODES = [DIGITAL_VOICE, 'MFSK'];
const ALIASES = {
  'D-STAR': 'DSTAR',
  FUSION: 'C4FM',
  YSF: 'C4FM',
  DV: DIGITAL_VOICE,
};

const MODES_BY_SUBMODE = new Map(
  Object.entries(SUBMODE_LISTS_BY_MODE).flatMap(([mode, list]) =>
    list.split(',').map(submode => [submode, mode]),
  ),
);

const normalizeName = memoize((text = '') => {
  const name = text.trim().toUpperCase();
  return ALIASES[name] ?? name;
});

/** Returns the ADIF `{mode, submode}` of a contact's mode. */
export function convertToAdifMode(contactMode) {
  const name = normalizeName(contactMode);
  if (name === P25) {
    return {mode: DIGITAL_VOICE};
  }
  return MODES_BY_SUBMODE.has(name)
    ? {mode: MODES_BY_SUBMODE.get(name), submode: name}
    : {mode: name};
}

/** Returns a contact's `mode`, and the `submode` that it does not express, if any. */
export function convertFromAdifMode(modeText, submodeText) {
  const name = normalizeName(modeText) || normalizeName(submodeText);
  const mode = MODES_BY_SUBMODE.get(name) ?? name;
  const submode = normalizeName(submodeText) || (mode === name ? '' : name);
  const isGroupMember =
    MODES_BY_SUBMODE.get(submode) === mode || submode === P25;
  return GROUP_MODES.includes(mode) && isGroupMember
    ? {mode: submode}
    : {mode, submode};
}

/** Equal for modes that count as the same in the duplicate check. */
export function getComparableMode(contactMode) {
  const name = normalizeName(contactMode);
  const mode = MODES_BY_SUBMODE.get(name);
  return mode && mode !== DIGITAL_VOICE ? mode : name;
}

export function getPropagationMode(network) {
  if (!network) {
    return undefined;
  }
  return network === 'ECHOLINK' ? 'ECH' : 'INTERNET';
}
