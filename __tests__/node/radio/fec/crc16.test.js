import {createCrc16} from '../../../../src/radio/fec/crc16';

test.each([
  ['M17', {polynomial: 0x5935, initialValue: 0xffff}, 0x772b],
  ['GSM', {polynomial: 0x1021, initialValue: 0, finalXor: 0xffff}, 0xce3c],
  [
    'X-25',
    {
      polynomial: 0x8408,
      initialValue: 0xffff,
      isReflected: true,
      finalXor: 0xffff,
    },
    0x906e,
  ],
])('computes the check value of CRC-16/%s', (name, parameters, expected) => {
  expect(createCrc16(parameters)(Buffer.from('123456789'))).toBe(expected);
});
