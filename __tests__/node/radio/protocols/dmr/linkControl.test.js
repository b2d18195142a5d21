import {
  createCall,
  isCallAudible,
} from '../../../../../src/radio/protocols/dmr/linkControl';
import {
  buildTalkerAlias,
  createTalkerAliasDecoder,
} from '../../../../../src/radio/protocols/dmr/talkerAlias';

function decodeAlias(messages) {
  const talkers = [];
  messages.forEach(createTalkerAliasDecoder(talker => talkers.push(talker)));
  return talkers;
}

test.each([
  ['its talkgroup', '91', createCall(2, '91'), true],
  ['another talkgroup', '91', createCall(2, '92'), false],
  ['a private call to it', '91', createCall(2, '1#'), true],
  ['a private call between others', '9990#', createCall(2, '9990#'), false],
  ['the echo of its private call', '9990#', createCall(1, '9990#'), true],
])('whether station 1 hears %s', (description, targetId, call, expected) => {
  expect(isCallAudible(call, createCall(1, targetId))).toBe(expected);
});

describe('talker alias', () => {
  test.each([
    ['7-bit', '0400050ed000000000', 'CZ'],
    ['Latin-1', '0400465a6feb000000', 'Zoë'],
    ['UTF-8', '0400885a6fc3ab0000', 'Zoë'],
    ['UTF-16', '0400c6005a006f00eb', 'Zoë'],
  ])('decodes %s text, which is not a callsign', (format, hex, name) => {
    expect(decodeAlias([Buffer.from(hex, 'hex')])).toEqual([{name}]);
  });

  test('joins four blocks in any order', () => {
    const name = 'VK2XYZ Bruce in Sydney, NSW';

    expect(decodeAlias(buildTalkerAlias(name).reverse())).toEqual([
      {name, callsign: 'VK2XYZ'},
    ]);
  });

  test('reports nothing while a block is missing', () => {
    const [first, , third] = buildTalkerAlias('VK2XYZ Bruce Sydney');

    expect(decodeAlias([first, third])).toEqual([]);
  });
});
