import {NativeModules} from 'react-native';

const TIMEOUT_MS = 15_000;

/** React Native's `fetch` always follows redirects, which could take a password to another host. */
export const http = {
  request: ({method, url, headers = {}, body = ''}) =>
    NativeModules.OverlinkHttp.sendRequest(
      method,
      url,
      headers,
      body,
      TIMEOUT_MS,
    ),
};
