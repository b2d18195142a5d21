/** The stations that the local EchoLink directory lists. */
export const LISTED_STATIONS = [
  ['*ECHOTEST*', 'Audio test server', 9999],
  ['*OVERLINK*', 'Worldwide chat', 100001],
  ['*QUIET*', 'Quiet conference', 100002],
  ['*DXNET*', 'DX and travellers', 100003],
  ['G0XYZ-R', 'Bristol [145.725]', 200001],
  ['VK2XYZ-R', 'Sydney 147.000', 200002],
  ['VE3XYZ-R', 'Toronto 146.940', 200003],
  ['DL0XYZ-L', 'Munich 430.025', 200004],
  ['JA1XYZ-L', 'Tokyo 430.780', 200005],
  ['ZS6XYZ', 'Johannesburg', 300001],
  ['PY2XYZ', 'Sao Paulo', 300002, true],
].map(([callsign, location, nodeNumber, isBusy = false]) => ({
  callsign,
  location,
  nodeNumber,
  isBusy,
}));
