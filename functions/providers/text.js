import {TextNode} from 'node-html-parser';

const MAX_TEXT_LENGTH = 120;

/** Never leaves the first half of a surrogate pair, which is not valid in Firestore text. */
const truncateText = text =>
  text.slice(0, MAX_TEXT_LENGTH).replace(/[\ud800-\udbff]$/, '');

/** Makes a provider's value one short line: entities decoded, whitespace collapsed. */
export function cleanText(value) {
  const {text} = new TextNode(String(value ?? ''));
  return truncateText(text.replace(/[\s\p{Cc}]+/gu, ' ').trim());
}

/** Joins the distinct, non-empty `values`. */
export function joinText(values, separator = ' · ') {
  return truncateText(
    [...new Set(values.map(cleanText))].filter(Boolean).join(separator),
  );
}

/** Splits each line of a host file that is not blank or a comment into trimmed fields. */
export function splitLines(text, separator) {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(line => line && !line.startsWith('#'))
    .map(line => line.split(separator).map(field => field.trim()));
}

export const isNumeric = value => /^\d{1,10}$/.test(value);
