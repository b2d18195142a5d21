// Each parser takes a target as an operator types it and returns the canonical
// targetId, or null if the text is not a target of that network.

const MAX_DMR_ADDRESS = 0xffffff;
const MAX_P25_TALKGROUP = 0xffff;

function matchTarget(text, pattern) {
  return pattern.exec(text.trim().toUpperCase().replace(/\s+/g, ' '));
}

export function parseM17Target(text) {
  const match = matchTarget(
    text,
    /^(?:(M17|URF|VEX)[- ]?)?([A-Z0-9]{3}) ?([A-Z])$/,
  );
  if (!match) {
    return null;
  }
  const [, prefix = 'M17', designator, module] = match;
  return `${prefix === 'M17' ? 'M17-' : prefix}${designator} ${module}`;
}

export function parseDstarTarget(text) {
  const match = matchTarget(
    text,
    /^(REF|XRF|DCS|XLX)[- ]?([A-Z0-9]{3}) ?([A-Z])$/,
  );
  return match && `${match[1]}${match[2]} ${match[3]}`;
}

/** A trailing `#` marks a private call. */
export function parseDmrTarget(text) {
  const match = matchTarget(text, /^(?:TG ?)?0*([1-9]\d{0,7}) ?(#?)$/);
  return match && Number(match[1]) <= MAX_DMR_ADDRESS
    ? `${match[1]}${match[2]}`
    : null;
}

export function parseP25Target(text) {
  const match = matchTarget(text, /^(?:TG ?)?0*([1-9]\d{0,4})$/);
  return match && Number(match[1]) <= MAX_P25_TALKGROUP ? match[1] : null;
}

/** A number after `/` is the DG-ID; 0 is the default and is omitted. */
export function parseYsfTarget(text) {
  const match = matchTarget(
    text,
    /^(?:YSF[- #]*|#)?(\d{1,5})(?: ?\/ ?(\d{1,2}))?$/,
  );
  if (!match) {
    return null;
  }
  const designator = match[1].padStart(5, '0');
  const dgId = Number(match[2] ?? 0);
  return dgId === 0 ? designator : `${designator}/${dgId}`;
}

export function parseFcsTarget(text) {
  const match = matchTarget(text, /^(?:FCS ?)?(\d{3})[- /]?(\d{2})$/);
  return match && `FCS${match[1]}${match[2]}`;
}

export function parseNodeTarget(text) {
  const match = matchTarget(text, /^(?:NODE ?)?#?(\d{1,10})$/);
  return match && match[1];
}

export function parseEchoLinkTarget(text) {
  const match = matchTarget(
    text,
    /^(?:NODE |#)?(\*[A-Z0-9_./-]{1,12}\*|[A-Z0-9]{3,10}(?:-[RL])?)$/,
  );
  return match && match[1];
}
