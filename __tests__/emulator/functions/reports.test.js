import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {FIREBASE_CONFIG} from '../../../dev/emulators/constants';
import {waitForValue, waitUntilSynced} from '../../../dev/waitForValue';
import {
  admin,
  startNewUser,
  startSignedInDevice,
} from '../../helpers/emulatorClients';

async function startMaintainer() {
  const {login, userId} = await startNewUser();
  await admin.auth.setCustomUserClaims(userId, {maintainer: true});
  return startSignedInDevice(login);
}

async function sendReport(input) {
  const user = await startNewUser();
  await user.reports.send(input);
  await waitUntilSynced(user.sync);
  return {
    user,
    reportKey: {userId: user.userId, id: user.reports.list.getValue()[0].id},
  };
}

test('the setMaintainer script grants the role', async () => {
  const {login} = await startNewUser();

  await promisify(execFile)(
    process.execPath,
    ['functions/scripts/setMaintainer.js', 'grant', login.email],
    {
      env: {...process.env, GOOGLE_CLOUD_PROJECT: FIREBASE_CONFIG.projectId},
    },
  );

  const {account} = await startSignedInDevice(login);
  expect(account.state.getValue().user.isMaintainer).toBe(true);
});

test('the inbox lists a report with its log', async () => {
  const {reportKey} = await sendReport({text: 'No audio', log: 'line 1'});
  const {reportInbox} = await startMaintainer();

  const {reports} = await reportInbox.list();

  expect(reports).toContainEqual(
    expect.objectContaining({
      ...reportKey,
      text: 'No audio',
      log: 'line 1',
      logAttached: true,
      status: 'OPEN',
    }),
  );
});

test('a reply reaches the user’s device', async () => {
  const {user, reportKey} = await sendReport({text: 'No audio'});
  const {reportInbox} = await startMaintainer();

  await reportInbox.reply({...reportKey, reply: 'Fixed in 1.1'});

  const [report] = await waitForValue(
    user.reports.list,
    ([{reply}]) => reply !== null,
  );
  expect(report).toMatchObject({status: 'ANSWERED', reply: 'Fixed in 1.1'});
});

test('closing a report reaches the user’s device', async () => {
  const {user, reportKey} = await sendReport({text: 'No audio'});
  const {reportInbox} = await startMaintainer();

  await reportInbox.close(reportKey);

  const [report] = await waitForValue(
    user.reports.list,
    ([{status}]) => status !== 'OPEN',
  );
  expect(report.status).toBe('CLOSED');
});

test('paging lists every report once', async () => {
  const {reportInbox, sync, userId} = await startMaintainer();
  const ids = Array.from({length: 30}, (_, index) => `report-${index}`);
  await sync.collections.bugReports.putMany(
    ids.map(id => ({id, text: 'Old', logAttached: false, createdAt: 5})),
  );
  await waitUntilSynced(sync);

  const listedIds = [];
  let cursor = null;
  do {
    const page = await reportInbox.list({cursor});
    listedIds.push(
      ...page.reports
        .filter(report => report.userId === userId)
        .map(({id}) => id),
    );
    cursor = page.nextCursor;
  } while (cursor);

  expect(listedIds.sort()).toEqual(ids.sort());
});
