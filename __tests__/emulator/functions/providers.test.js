import {randomUUID} from 'node:crypto';
import {getQrzKey} from '../../../dev/apis/qrzKeys';
import {LOOPBACK_HOST} from '../../../dev/emulators/constants';
import {
  getLocalEndpoint,
  LOCAL_SERVERS,
} from '../../../dev/reflectors/localServers';
import {getNetwork, NETWORKS} from '../../../src/radio/networks';
import {DirectoryId, SecretName} from '../../../src/services/constants';
import {DAY_MS} from '../../../src/utils/durations';
import {admin, ports, startNewUser} from '../../helpers/emulatorClients';

describe('directories', () => {
  test('every directory loads from its sources', async () => {
    const {directory} = await startNewUser();
    const directoryIds = [
      ...NETWORKS.map(({id}) => id),
      ...Object.values(DirectoryId),
    ].filter(id => id !== 'IAX');

    for (const id of directoryIds) {
      await directory.load(id);

      const {status, rowCount, search} = directory.getList(id).getValue();
      expect({id, status}).toEqual({id, status: 'READY'});
      expect(search()).toHaveLength(rowCount);
    }
  });

  test('the targets of each network resolve to its local reflector', async () => {
    const {resolveEndpoint} = await startNewUser();
    // EchoLink's client asks that network's own directory server.
    const servers = LOCAL_SERVERS.filter(
      ({network}) =>
        network !== 'ECHOLINK' && !getNetwork(network).requiresServer,
    );

    const targets = servers.flatMap(
      ({network, activeTargetId, echoTargetId}) => [
        {network, targetId: activeTargetId},
        {network, targetId: echoTargetId},
      ],
    );

    for (const target of targets) {
      expect(await resolveEndpoint(target)).toEqual(
        getLocalEndpoint(target, {
          host: LOOPBACK_HOST,
          portBase: ports.reflectors,
        }),
      );
    }
  });

  test('resolveAllStarNode returns the SRV record', async () => {
    const {callFunction} = await startNewUser();

    expect(await callFunction('resolveAllStarNode', {node: '1999'})).toEqual(
      getLocalEndpoint(
        {network: 'ASL', targetId: '1999'},
        {host: LOOPBACK_HOST, portBase: ports.reflectors},
      ),
    );
  });
});

describe('look-up', () => {
  test.each([
    [
      'w1xyz-r',
      {
        callsign: 'W1XYZ',
        source: 'callook',
        name: 'Pat Example',
        grid: 'FN31ps',
        country: 'United States',
      },
    ],
    ['VE3XYZ', {source: 'HamDB', grid: 'FN03hp', country: 'Canada'}],
    ['JA1XYZ', {source: 'RadioID', name: 'Hiro', grid: null, country: 'Japan'}],
    ['ZL1ZZZ', {source: null, errorCode: null, country: 'New Zealand'}],
  ])('%s gives %j', async (callsign, expected) => {
    const {lookup} = await startNewUser();

    expect(await lookup.lookUpCallsign(callsign)).toMatchObject(expected);
  });

  test('a DMR ID gives a callsign and a name', async () => {
    const {lookup} = await startNewUser();

    expect(await lookup.lookUpDmrId(2340001)).toMatchObject({
      callsign: 'G0XYZ',
      name: 'Alice',
    });
  });
});

describe('M17 feed', () => {
  const STATION = {
    callsign: 'F/ZZ9AAA',
    targetId: 'M17-ABC C',
    position: {latitude: 45, longitude: 5},
    ageMs: 5000,
  };
  const reference = admin.firestore.doc(
    `m17Stations/${encodeURIComponent(STATION.callsign)}`,
  );
  const findListedStation = async callFunction =>
    (await callFunction('listM17Stations')).find(
      ({callsign}) => callsign === STATION.callsign,
    );

  afterEach(() => reference.delete());

  test('one user’s report appears on another user’s map', async () => {
    await (
      await startNewUser()
    ).callFunction('reportM17Stations', {stations: [STATION]});
    const {positions} = await startNewUser();

    await positions.refresh();

    expect(positions.state.getValue().stations).toContainEqual(
      expect.objectContaining({
        callsign: STATION.callsign,
        ...STATION.position,
      }),
    );
  });

  test('a later report without a position keeps the position', async () => {
    const {callFunction} = await startNewUser();
    await callFunction('reportM17Stations', {stations: [STATION]});

    await callFunction('reportM17Stations', {
      stations: [{...STATION, targetId: 'M17-ABC D', position: null, ageMs: 0}],
    });

    expect(await findListedStation(callFunction)).toMatchObject({
      targetId: 'M17-ABC D',
      position: STATION.position,
    });
  });

  test('stations without a position do not displace one that has a position', async () => {
    const {callFunction} = await startNewUser();
    const stations = Array.from({length: 50}, (_, index) => ({
      ...STATION,
      callsign: `ZZ${index}BBB`,
      position: null,
      ageMs: 1000,
    }));

    await callFunction('reportM17Stations', {stations: [STATION]});
    await callFunction('reportM17Stations', {stations});

    expect(await findListedStation(callFunction)).toMatchObject({
      position: STATION.position,
    });
  });

  test('a station expires after a day', async () => {
    const {callFunction} = await startNewUser();
    await callFunction('reportM17Stations', {stations: [STATION]});

    const heardAt = Date.now() - DAY_MS;
    await reference.update({heardAt, positionedAt: heardAt});

    expect(await findListedStation(callFunction)).toBeUndefined();
  });

  test('an impossible position is refused', async () => {
    const {callFunction} = await startNewUser();
    const stations = [{...STATION, position: {latitude: 91, longitude: 0}}];

    await expect(
      callFunction('reportM17Stations', {stations}),
    ).rejects.toMatchObject({code: 'INVALID_INPUT'});
  });
});

describe('nets', () => {
  async function listNetsWithEdit(id, fields) {
    const {callFunction} = await startNewUser();
    const reference = admin.firestore.doc(`nets/${id}`);
    await reference.set(fields);
    const nets = await callFunction('listNets').finally(() =>
      reference.delete(),
    );
    return {nets, editedNet: nets.find(net => net.id === id)};
  }

  test('the maintainer changes a bundled net', async () => {
    const {editedNet} = await listNetsWithEdit('science-net', {
      localTime: '21:30',
    });

    expect(editedNet).toMatchObject({name: 'Science Net', localTime: '21:30'});
  });

  test('the maintainer removes a bundled net', async () => {
    const {editedNet} = await listNetsWithEdit('science-net', {
      isRemoved: true,
    });

    expect(editedNet).toBeUndefined();
  });

  test('the maintainer adds a net by its UTC day and time', async () => {
    const {editedNet} = await listNetsWithEdit('new-net', {
      name: 'New',
      network: 'P25',
      targetId: '10200',
      dayOfWeek: 5,
      startUtc: '01:00',
    });

    expect(editedNet).toMatchObject({
      weekdays: [5],
      localTime: '01:00',
      timeZone: 'UTC',
    });
  });

  test('a mistyped net is left out and the others are served', async () => {
    const {nets, editedNet} = await listNetsWithEdit('new-net', {
      name: 'No schedule',
    });

    expect(editedNet).toBeUndefined();
    expect(nets.length).toBeGreaterThanOrEqual(32);
  });
});

describe('QRZ upload', () => {
  async function startUploader({
    apiKey = getQrzKey('N0CALL', randomUUID().slice(0, 8)),
    fields,
  } = {}) {
    const {account, credentials, settings, logbook, upload} =
      await startNewUser();
    await account.saveProfile({callsign: 'N0CALL', licensed: true});
    await credentials.setSecret(SecretName.QRZ_KEY, apiKey);
    await settings.update({defaultBand: '70cm'});
    const {id} = await logbook.save({
      callsign: 'G0XYZ',
      qsoStart: Date.now(),
      mode: 'DMR',
      network: 'DMR_BM',
      ...fields,
    });
    return async function uploadContact() {
      await upload.uploadContacts([id]);
      return logbook.getContact(id);
    };
  }

  test('a contact becomes UPLOADED, also the second time', async () => {
    const uploadContact = await startUploader();

    expect((await uploadContact()).uploadState).toBe('UPLOADED');
    expect((await uploadContact()).uploadState).toBe('UPLOADED');
  });

  test('a bad key gives FAILED with QRZ’s message, without the key', async () => {
    const uploadContact = await startUploader({apiKey: 'ABCD-1234-EF56-7890'});

    expect(await uploadContact()).toMatchObject({
      uploadState: 'FAILED',
      uploadError: 'invalid api key',
    });
  });

  test('another callsign’s key gives FAILED with QRZ’s message', async () => {
    const uploadContact = await startUploader({apiKey: getQrzKey('W1AW')});

    expect((await uploadContact()).uploadError).toMatch(
      /^wrong station_callsign/,
    );
  });

  test('tags and form separators in a note stay text', async () => {
    const uploadContact = await startUploader({
      fields: {name: 'José', notes: '<EOR> <CALL:4>W1AW <EOR> &KEY=x&ADIF='},
    });

    expect((await uploadContact()).uploadState).toBe('UPLOADED');
  });
});
