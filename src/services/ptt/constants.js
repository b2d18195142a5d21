export const BluetoothButtonStatus = Object.freeze({
  OFF: 'OFF',
  CONNECTING: 'CONNECTING',
  CONNECTED: 'CONNECTED',
  UNSUPPORTED: 'UNSUPPORTED',
});
