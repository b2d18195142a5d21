import moment from 'moment';
import {createFunctionCaller} from '../../src/services/firebase/createFunctionCaller';
import {createReportInboxService} from '../../src/services/reports/createReportInboxService';
import {openAdminClients} from '../emulators/openAdminClients';
import {TEST_LOGINS} from './logins';
import {addCredentials, addSampleData} from './sampleData';
import {seedAccount} from './seedAccount';
import {startNodeClient} from './startNodeClient';

const SAMPLE_NETS = [
  {
    id: 'sample-m17',
    name: 'M17 Activity Net',
    network: 'M17',
    targetId: 'M17-M17 C',
    startsInHours: 0,
  },
  {
    id: 'sample-tech',
    name: 'Valley Tech Net',
    network: 'ASL',
    targetId: '1999',
    startsInHours: 2,
  },
  {
    id: 'sample-newcomers',
    name: 'Newcomers Net',
    network: 'YSF',
    targetId: '12345',
    startsInHours: 3,
  },
];

/** Adds nets around the present hour, so that one is always on the air. */
async function seedNets(emulators) {
  const admin = openAdminClients(emulators);
  for (const {id, startsInHours, ...net} of SAMPLE_NETS) {
    const start = moment.utc().startOf('hour').add(startsInHours, 'hours');
    await admin.firestore.doc(`nets/${id}`).set({
      ...net,
      dayOfWeek: start.day(),
      startUtc: start.format('HH:mm'),
      durationMin: 90,
    });
  }
  await admin.close();
}

async function answerOldestReport(emulators) {
  const client = await startNodeClient(emulators);
  await client.account.signIn(TEST_LOGINS.maintainer);
  const inbox = createReportInboxService({
    callFunction: createFunctionCaller(client.platform),
  });
  const {reports} = await inbox.list();
  await inbox.reply({
    ...reports.at(-1),
    reply:
      'Raise the microphone gain in Settings, then check it with Test my audio.',
  });
  await client.stop();
}

/** Creates the TEST_LOGINS and their sample data in the `emulators` at `{ports, host}`. */
export async function seedAccounts(emulators) {
  await seedNets(emulators);
  await Promise.all([
    seedAccount({
      ...emulators,
      ...TEST_LOGINS.operator,
      profile: {
        callsign: 'N0CALL',
        licensed: true,
        gridSquare: 'EN34',
        dmrId: 3100000,
      },
      populate: addSampleData,
    }),
    seedAccount({
      ...emulators,
      ...TEST_LOGINS.listener,
      profile: {callsign: null, licensed: false},
    }),
    seedAccount({
      ...emulators,
      ...TEST_LOGINS.maintainer,
      profile: {
        callsign: 'N0XYZ',
        licensed: true,
        gridSquare: 'DM79',
        dmrId: 3100001,
      },
      isMaintainer: true,
      populate: addCredentials,
    }),
  ]);
  await answerOldestReport(emulators);
}
