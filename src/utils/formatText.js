const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;

/** Joins the parts that are present with a middle dot, for display. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present with a comma, for a screen reader. */
export function joinSpokenParts(...parts) {
  return parts.filter(Boolean).join(', ');
}

/** Separates the characters so that speech reads "G0XYZ" letter by letter. */
export function spellCallsign(callsign) {
  return [...callsign].join(' ');
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatInteger(value) {
  return String(Math.round(value)).replace(THOUSANDS_BOUNDARY_PATTERN, ',');
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Returns null if `distanceKm` is unknown. */
export function formatDistance(distanceKm) {
  return typeof distanceKm === 'number'
    ? `${formatInteger(distanceKm)} km`
    : null;
}
