export const DEFAULT_SETTINGS = {
  codec: 'BUILTIN',
  ambeHost: null,
  ambePort: 2460,
  txTimeoutSec: 180,
  pttKeyCode: null,
  btPttEnabled: false,
  aslDuplex: false,
  theme: 'dark',
  defaultBand: null,
  echoLinkProxyMode: 'DIRECT',
  echoLinkProxyHost: null,
  echoLinkProxyPort: 8100,
  brandMeisterServer: null,
};

export const DEFAULT_DEVICE_SETTINGS = {
  microphoneGainDb: 0,
  receiveGainDb: 0,
  audioRouteId: null,
  bluetoothButton: null,
  dmrIdSuffix: null,
  isPttToggle: false,
};
