/** The scripted stations. Each speaks `clips/CALLSIGN.wav`, made with espeak-ng. */
export const STATIONS = [
  {
    callsign: 'G0XYZ',
    name: 'Alice',
    dmrId: 2340001,
    position: {latitude: 51.45, longitude: -2.59},
  },
  {
    callsign: 'VK2XYZ',
    name: 'Bruce',
    dmrId: 5050001,
    position: {latitude: -33.87, longitude: 151.21},
  },
  {
    callsign: 'DL0XYZ',
    name: 'Katrin',
    dmrId: 2620001,
    position: {latitude: 48.14, longitude: 11.58},
  },
  {callsign: 'JA1XYZ', name: 'Hiro', dmrId: 4400001, position: null},
  {
    callsign: 'VE3XYZ',
    name: 'Claire',
    dmrId: 3020001,
    position: {latitude: 43.65, longitude: -79.38},
  },
  {callsign: 'PY2XYZ', name: 'Paulo', dmrId: 7240001, position: null},
  {
    callsign: 'ZS6XYZ',
    name: 'Thandi',
    dmrId: 6550001,
    position: {latitude: -26.2, longitude: 28.05},
  },
];
