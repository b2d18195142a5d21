const REDACTED = '[redacted]';
const SECRET_NAME = 'password|passwd|secret|token|api[-_]?key|authorization';
const SECRET_NAME_PATTERN = new RegExp(SECRET_NAME, 'i');
const ASSIGNMENT_PATTERN = new RegExp(
  `((?:${SECRET_NAME}|\\bkey)"?\\s*[=:]\\s*)(?:"(?:\\\\.|[^"\\\\])*"|(?:Bearer )?[^\\s&,;}]+)`,
  'gi',
);
const JSON_WEB_TOKEN_PATTERN = /eyJ[\w-]+\.[\w-]+\.[\w-]*/g;
const MAX_DEPTH = 12;

// Process-wide, because the crash reporter starts before any user signs in.
const knownSecrets = new Set();
let knownSecretsPattern = null;

/** A short secret also occurs inside ordinary words, where removing it would reveal it. */
function getPatternSource(secret) {
  const escaped = secret.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return /^\w{1,5}$/.test(secret) ? `\\b${escaped}\\b` : escaped;
}

/** Makes `redactSecrets` remove every later occurrence of `secret`. */
export function registerSecret(secret) {
  if (secret && !knownSecrets.has(secret)) {
    knownSecrets.add(secret);
    // Longest first, since one secret can contain another.
    const secrets = [...knownSecrets].sort(
      (first, second) => second.length - first.length,
    );
    knownSecretsPattern = new RegExp(
      secrets.map(getPatternSource).join('|'),
      'g',
    );
  }
}

export function redactKnownSecrets(text) {
  return knownSecretsPattern
    ? text.replace(knownSecretsPattern, REDACTED)
    : text;
}

function redactText(text) {
  return redactKnownSecrets(text)
    .replace(JSON_WEB_TOKEN_PATTERN, REDACTED)
    .replace(ASSIGNMENT_PATTERN, `$1${REDACTED}`);
}

function redactValue(value, depth) {
  if (typeof value === 'string') {
    return redactText(value);
  }
  if (value === null || typeof value !== 'object') {
    return value;
  }
  if (depth === MAX_DEPTH) {
    return REDACTED;
  }
  if (Array.isArray(value)) {
    return value.map(item => redactValue(item, depth + 1));
  }
  return Object.fromEntries(
    Object.entries(value).map(([name, item]) => [
      name,
      SECRET_NAME_PATTERN.test(name) ? REDACTED : redactValue(item, depth + 1),
    ]),
  );
}

/**
 * Returns a copy of `value` (text or plain data) without registered secrets,
 * ID tokens and the values of secret-like names.
 */
export function redactSecrets(value) {
  return redactValue(value, 0);
}
