const DEFAULT_FIELDS = {
  CALL: 'G0XYZ',
  QSO_DATE: '20270108',
  TIME_ON: '1200',
  MODE: 'FM',
};

/** One ADIF record whose lengths count characters. A null value leaves out a default field. */
export function formatRecord(fields) {
  const tags = Object.entries({...DEFAULT_FIELDS, ...fields})
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `<${name}:${value.length}>${value} `);
  return `${tags.join('')}<EOR>\n`;
}
