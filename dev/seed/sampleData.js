import {getNetwork} from '../../src/radio/networks';
import {SecretName} from '../../src/services/constants';
import {HOUR_MS, MINUTE_MS} from '../../src/utils/durations';
import {getQrzKey} from '../apis/qrzKeys';
import {createSampleSites} from '../apis/sampleSites';
import {LOCAL_SERVERS} from '../reflectors/localServers';

const FAVORITES = [
  {network: 'M17', targetId: 'M17-M17 C', name: 'M17 Project'},
  {network: 'DMR_BM', targetId: '91', name: 'Worldwide'},
  {network: 'ASL', targetId: '1999', name: 'Valley Hub'},
  {network: 'ECHOLINK', targetId: '*ECHOTEST*', name: 'Audio test server'},
  {network: 'YSF', targetId: '12345', name: 'Minneapolis Hub'},
  {network: 'DSTAR', targetId: 'REF001 C', name: 'REF001'},
];
const CONTACT_COUNT = 48;
const TRANSMIT_SECONDS = 9000;

/** Stores the login of every local reflector that needs one, and a QRZ Logbook key. */
export async function addCredentials(
  {credentials, servers},
  {host, ports, profile},
) {
  for (const {
    network,
    credential,
    portOffset,
    activeTargetId,
  } of LOCAL_SERVERS.filter(server => server.credential)) {
    if (getNetwork(network).credential.isPerServer) {
      const node = credential.username ? activeTargetId : null;
      const name = node ? 'Home node' : 'Club server';
      await servers.save({
        network,
        name,
        host,
        port: ports.reflectors + portOffset,
        node,
        ...credential,
      });
    } else {
      await credentials.setSecret(network, credential.secret);
    }
  }
  if (profile.callsign) {
    await credentials.setSecret(
      SecretName.QRZ_KEY,
      getQrzKey(profile.callsign),
    );
  }
}

async function addContacts(logbook) {
  const currentMinute = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  for (const {index, callsign, operatorName, grid} of createSampleSites(
    CONTACT_COUNT,
  ).reverse()) {
    const {network, targetId} = FAVORITES[index % FAVORITES.length];
    await logbook.save({
      callsign,
      qsoStart:
        currentMinute -
        Math.floor(index / 3) * 31 * HOUR_MS -
        (index + 1) * 13 * MINUTE_MS,
      mode: getNetwork(network).mode,
      network,
      targetId,
      name: operatorName,
      grid,
      rstSent: '59',
      rstRcvd: '59',
    });
  }
}

async function addNetPlan({nets, reminders, plans}) {
  await nets.refresh();
  const {net, date} = nets
    .listOccurrences()
    .find(({startsAt}) => startsAt > Date.now() + HOUR_MS);
  await reminders.set(net.id, 10);
  await plans.save({
    netId: net.id,
    date,
    notes: 'Ask about antennas for a small garden.',
  });
}

export async function addSampleData(services, options) {
  await addCredentials(services, options);
  for (const target of FAVORITES) {
    await services.favorites.add(target);
  }
  await addContacts(services.logbook);
  await services.awards.addTransmitSeconds(TRANSMIT_SECONDS);
  await addNetPlan(services);
  await services.reports.send({
    text: 'Stations say that my audio is quiet with a Bluetooth headset.',
  });
  await services.reports.send({
    text: 'Our club’s Sunday net is missing from the list.',
  });
}
