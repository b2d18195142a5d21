// Invented clubs and repeaters, from which the fake directories and the sample
// logbook are generated.

const PLACES = [
  ['Minneapolis', 'US', 'W0', 'EN34'],
  ['Cornwall', 'GB', 'G4', 'IO70'],
  ['Sydney', 'AU', 'VK2', 'QF56'],
  ['Ottawa', 'CA', 'VE3', 'FN25'],
  ['München', 'DE', 'DL1', 'JN58'],
  ['Gauteng', 'ZA', 'ZS6', 'KG43'],
  ['São Paulo', 'BR', 'PY2', 'GG66'],
  ['Seattle', 'US', 'K7', 'CN87'],
  ['Osaka', 'JP', 'JA3', 'PM74'],
  ['Málaga', 'ES', 'EA7', 'IM76'],
  ['Tromsø', 'NO', 'LA2', 'JP99'],
  ['Austin', 'US', 'N5', 'EM10'],
  ['Wellington', 'NZ', 'ZL2', 'RE78'],
  ['Kraków', 'PL', 'SP9', 'JO90'],
  ['Montréal', 'CA', 'VE2', 'FN35'],
  ['Torino', 'IT', 'IK1', 'JN35'],
  ['Vermont', 'US', 'W1', 'FN34'],
];
const KINDS = [
  'Hub',
  'Repeater',
  'Link',
  'Radio Club',
  'Roundtable',
  'Gateway',
  'Hilltop',
  'Emergency Net',
  'Night Owls',
  'Tech Chat',
  'Simplex',
];
const OPERATOR_NAMES = [
  'Alex',
  'Robin',
  'Kim',
  'Dani',
  'Sam',
  'Noor',
  'Yuki',
  'Inés',
  'Chris',
];
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

const pickItem = (items, index) => items[Math.floor(index) % items.length];

export function createSampleSites(count) {
  return Array.from({length: count}, (_, index) => {
    const [city, countryCode, prefix, grid] = pickItem(PLACES, index);
    return {
      index,
      city,
      countryCode,
      grid,
      name: `${city} ${pickItem(KINDS, index)}`,
      callsign: `${prefix}X${pickItem(LETTERS, index / LETTERS.length)}${pickItem(LETTERS, index)}`,
      operatorName: pickItem(OPERATOR_NAMES, index),
    };
  });
}
