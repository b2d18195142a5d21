import {once} from 'node:events';
import {get} from 'node:http';
import WebSocket from 'ws';
import {startHost} from '../../../desktop/host/startHost';
import {loopbackAdapters} from '../../../dev/preview/startPreviewHost';

const OTHER_ORIGIN = 'http://other.example';

let host;
let origin;
let wrongTokenUrl;

beforeEach(async () => {
  host = await startHost({
    port: 0,
    getPageFile: () => 'page',
    adapters: loopbackAdapters,
    maxWindowCount: 1,
  });
  origin = new URL(host.url).origin;
  wrongTokenUrl = `${origin}/${'0'.repeat(32)}/`;
});

afterEach(() => host.close());

async function getPageStatus(url, headers) {
  const [response] = await once(get(url, {headers}), 'response');
  return response.resume().statusCode;
}

async function openRelay(url, options) {
  const webSocket = new WebSocket(`${url}rpc`, options);
  await once(webSocket, 'open');
  return webSocket;
}

describe('the page', () => {
  test('is served at the launch URL', async () => {
    expect(await getPageStatus(host.url)).toBe(200);
  });

  test('is refused without a token', async () => {
    expect(await getPageStatus(origin)).toBe(403);
  });

  test('is refused with a wrong token', async () => {
    expect(await getPageStatus(wrongTokenUrl)).toBe(403);
  });

  test('is refused under another Host', async () => {
    expect(await getPageStatus(host.url, {host: 'other.example'})).toBe(403);
  });

  test('is refused to another Origin', async () => {
    expect(await getPageStatus(host.url, {origin: OTHER_ORIGIN})).toBe(403);
  });
});

describe('the relay', () => {
  test('accepts its own window', async () => {
    expect((await openRelay(host.url, {origin})).readyState).toBe(
      WebSocket.OPEN,
    );
  });

  test('refuses another Origin', async () => {
    await expect(openRelay(host.url, {origin: OTHER_ORIGIN})).rejects.toThrow(
      '403',
    );
  });

  test('refuses a missing Origin', async () => {
    await expect(openRelay(host.url)).rejects.toThrow('403');
  });

  test('refuses another Host', async () => {
    await expect(
      openRelay(host.url, {origin, headers: {host: 'other.example'}}),
    ).rejects.toThrow('403');
  });

  test('refuses a wrong token', async () => {
    await expect(openRelay(wrongTokenUrl, {origin})).rejects.toThrow('403');
  });

  test('refuses a window beyond maxWindowCount', async () => {
    await openRelay(host.url, {origin});

    await expect(openRelay(host.url, {origin})).rejects.toThrow('403');
  });
});
