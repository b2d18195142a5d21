import {waitUntilSynced} from '../../../dev/waitForValue';
import {
  openTestServices,
  restartTestServices,
} from '../../helpers/openTestServices';

const IAX_SERVER = {
  network: 'IAX',
  name: 'Home',
  host: 'Node.Local',
  port: '4569',
  username: 'iaxrpt',
  secret: 'first-secret',
  node: '1999',
};

describe('settings', () => {
  test('a new device uploads no defaults', async () => {
    const {sync, server} = await openTestServices();

    await waitUntilSynced(sync);

    expect(server.getRecords('settings')).toEqual([]);
  });

  test('an update uploads only the values that changed', async () => {
    const {settings, sync, server} = await openTestServices();

    await settings.update({txTimeoutSec: '30', theme: 'dark'});
    await waitUntilSynced(sync);

    expect(server.getRecords('settings')).toMatchObject([
      {id: 'txTimeoutSec', value: 30},
    ]);
  });

  test('a time-out outside its range is refused', async () => {
    const {settings} = await openTestServices();

    await expect(settings.update({txTimeoutSec: 601})).rejects.toMatchObject({
      code: 'INVALID_INPUT',
      details: {field: 'txTimeoutSec'},
    });
  });

  test('device settings survive a restart and reach no other device', async () => {
    const first = await openTestServices();
    await first.deviceSettings.update({microphoneGainDb: 6});

    const restarted = await restartTestServices(first);
    const second = await openTestServices({server: first.server});
    await waitUntilSynced(second.sync);

    expect(restarted.deviceSettings.values.getValue()).toEqual(
      first.deviceSettings.values.getValue(),
    );
    expect(second.deviceSettings.values.getValue().microphoneGainDb).toBe(0);
  });
});

describe('credentials', () => {
  test('a secret is readable as soon as the services are open', async () => {
    const services = await openTestServices();
    await services.credentials.setSecret('ECHOLINK', 'echo-secret');

    const {getCredential} = await restartTestServices(services);

    expect(getCredential({network: 'ECHOLINK', targetId: '9999'}).secret).toBe(
      'echo-secret',
    );
  });

  test('a ciphertext does not decrypt under another name', async () => {
    const {credentials, sync} = await openTestServices();
    await credentials.setSecret('ASL', 'allstar-secret');

    await sync.collections.credentials.put({
      ...sync.collections.credentials.get('ASL'),
      id: 'ECHOLINK',
    });

    expect(credentials.state.getValue().unreadableNames).toEqual(['ECHOLINK']);
  });

  test('each saved server has its own login', async () => {
    const {servers, getCredential} = await openTestServices();
    await servers.save(IAX_SERVER);
    await servers.save({...IAX_SERVER, node: '2000', secret: 'second-secret'});

    expect(
      getCredential({network: 'IAX', targetId: '2000', server: 'node.local'}),
    ).toEqual({username: 'iaxrpt', secret: 'second-secret'});
  });

  test.each(['other.local:4569', 'node.local:4570', undefined])(
    'a saved secret is not given to server %s',
    async server => {
      const {servers, getCredential} = await openTestServices();
      await servers.save(IAX_SERVER);

      expect(
        getCredential({network: 'IAX', targetId: '1999', server}),
      ).toBeNull();
    },
  );

  test('removing a server removes its secret', async () => {
    const {servers, credentials} = await openTestServices();

    await servers.remove(await servers.save(IAX_SERVER));

    expect(credentials.state.getValue().secrets).toEqual({});
  });

  test('saved IAX servers are that network’s directory', async () => {
    const {servers, directory} = await openTestServices();

    await servers.save(IAX_SERVER);

    expect(directory.getList('IAX').getValue().search()).toMatchObject([
      {network: 'IAX', targetId: '1999', server: 'node.local:4569'},
    ]);
  });
});

test('closed services write nothing', async () => {
  const {close, platform, awards, recorder, deviceSettings} =
    await openTestServices();
  await close();
  platform.keyValueStorage.items.clear();

  await awards.addTransmitSeconds(5);
  await deviceSettings.update({audioRouteId: 'speaker'});
  await recorder.start({network: 'M17', targetId: 'M17-ABC C'});
  await recorder.stop();

  expect([
    platform.keyValueStorage.items.size,
    platform.files.contents.size,
  ]).toEqual([0, 0]);
});
