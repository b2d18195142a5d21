import {
  getDefaultPort,
  getNetwork,
  NETWORKS,
} from '../../../src/radio/networks';
import {NETWORK_IDS} from '../../../src/utils/schemas';

test.each([
  ['M17', ' m17-abc  c ', 'M17-ABC C'],
  ['M17', 'M17 C', 'M17-M17 C'],
  ['M17', 'urf123a', 'URF123 A'],
  ['DSTAR', 'ref001c', 'REF001 C'],
  ['DSTAR', 'XLX 123 B', 'XLX123 B'],
  ['DMR_BM', 'TG 91', '91'],
  ['DMR_BM', '9990 #', '9990#'],
  ['YSF', 'YSF 123', '00123'],
  ['YSF', '12345 / 20', '12345/20'],
  ['YSF', '12345/0', '12345'],
  ['FCS', 'fcs002-90', 'FCS00290'],
  ['P25', 'tg10200', '10200'],
  ['ASL', 'Node 1999', '1999'],
  ['ECHOLINK', '*echotest*', '*ECHOTEST*'],
  ['ECHOLINK', 'w1aw-r', 'W1AW-R'],
])('%s reads "%s" as %s', (networkId, text, expected) => {
  expect(getNetwork(networkId).parseTargetId(text)).toBe(expected);
});

test.each([
  ['M17', 'M17-ABC'],
  ['DSTAR', 'REF001'],
  ['DMR_BM', '0'],
  ['DMR_BM', '16777216'],
  ['P25', '65536'],
  ['ASL', '19 99'],
  ['ECHOLINK', 'W1AW\rX'],
])('%s refuses %j', (networkId, text) => {
  expect(getNetwork(networkId).parseTargetId(text)).toBeNull();
});

test.each([
  ['REF001 C', 20001],
  ['XRF001 C', 30001],
  ['DCS001 C', 30051],
  ['XLX001 C', 30051],
])('the default port of %s is %d', (targetId, expected) => {
  expect(getDefaultPort({network: 'DSTAR', targetId})).toBe(expected);
});

test('the server accepts exactly the networks of the table', () => {
  expect(NETWORKS.map(({id}) => id).sort()).toEqual([...NETWORK_IDS].sort());
});
