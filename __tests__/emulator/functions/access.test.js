import {admin, startClient, startNewUser} from '../../helpers/emulatorClients';

const INBOX_FUNCTIONS = ['listReports', 'replyToReport', 'closeReport'];
const FUNCTIONS_WITH_INPUT = [
  'getDirectory',
  'getDirectoryPage',
  'resolveAllStarNode',
  'lookUpCallsign',
  'lookUpDmrId',
  'reportM17Stations',
  'uploadContacts',
];
const ALL_FUNCTIONS = [
  ...INBOX_FUNCTIONS,
  ...FUNCTIONS_WITH_INPUT,
  'saveProfile',
  'deleteAccount',
  'listNets',
  'listM17Stations',
];

test.each(ALL_FUNCTIONS)('%s refuses a signed-out caller', async name => {
  const {callFunction} = await startClient();

  await expect(callFunction(name)).rejects.toMatchObject({
    code: 'SESSION_EXPIRED',
  });
});

test('the inbox functions refuse a user who is not a maintainer', async () => {
  const {callFunction} = await startNewUser();

  for (const name of INBOX_FUNCTIONS) {
    await expect(callFunction(name)).rejects.toMatchObject({code: 'FORBIDDEN'});
  }
});

test('the functions that take input refuse an empty request', async () => {
  const {callFunction} = await startNewUser();

  for (const name of FUNCTIONS_WITH_INPUT) {
    await expect(callFunction(name)).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  }
});

test('saveProfile grants no role', async () => {
  const {callFunction, userId} = await startNewUser();

  const profile = await callFunction('saveProfile', {
    maintainer: true,
    licence: {licensed: false, maintainer: true},
  });

  expect(profile).not.toHaveProperty('maintainer');
  expect((await admin.auth.getUser(userId)).customClaims).toBeUndefined();
});

describe('rate limit', () => {
  const REPORT = {
    stations: [
      {callsign: 'ZZ9ZZZ', targetId: 'M17-ABC C', position: null, ageMs: 0},
    ],
  };

  async function startUserAtLimit() {
    const user = await startNewUser();
    for (let callCount = 0; callCount < 4; callCount++) {
      await user.callFunction('reportM17Stations', REPORT);
    }
    return user;
  }

  test('refuses the caller who reached it, and nobody else', async () => {
    const limitedUser = await startUserAtLimit();
    const otherUser = await startNewUser();

    await expect(
      limitedUser.callFunction('reportM17Stations', REPORT),
    ).rejects.toMatchObject({code: 'RATE_LIMITED'});
    await expect(
      otherUser.callFunction('reportM17Stations', REPORT),
    ).resolves.toBeNull();
  });

  test('ends with its window', async () => {
    const {callFunction, userId} = await startUserAtLimit();

    await admin.firestore
      .doc(`users/${userId}/rateLimits/m17Report`)
      .update({windowEndsAt: Date.now() - 1});

    await expect(callFunction('reportM17Stations', REPORT)).resolves.toBeNull();
  });
});
