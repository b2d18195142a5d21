const regionNames = new Intl.DisplayNames('en', {type: 'region'});

/** Returns the English name of an ISO 3166 country code; other text is returned as it is. */
export function getCountryName(code) {
  return /^[A-Z]{2}$/.test(code) ? regionNames.of(code) : code;
}
