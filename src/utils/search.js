// No letter below U+00C0 has an accent.
const EXTENDED_CHARACTER_PATTERN = /[\u00c0-\uffff]/;
const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;
// Characters that Unicode decomposition leaves unchanged.
const ASCII_EQUIVALENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  '’': "'",
};
const UNDECOMPOSED_PATTERN = new RegExp(
  `[${Object.keys(ASCII_EQUIVALENTS).join('')}]`,
  'g',
);

/** Removes case and accents, so that "São" and "SAO" compare equal. */
function normalizeSearchText(text) {
  const lowerCaseText = text.toLowerCase();
  if (!EXTENDED_CHARACTER_PATTERN.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFKD')
    .replace(COMBINING_MARKS_PATTERN, '')
    .replace(UNDECOMPOSED_PATTERN, character => ASCII_EQUIVALENTS[character]);
}

/** Joins the non-empty `values` into the text that `filterByQuery` searches. */
export function createSearchKey(values) {
  return normalizeSearchText(values.join(' '));
}

export function getSearchTerms(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Keeps the `items` whose `searchKey` contains every word of `query`. */
export function filterByQuery(items, query) {
  return getSearchTerms(query).reduce(
    (matches, term) => matches.filter(item => item.searchKey.includes(term)),
    items,
  );
}
