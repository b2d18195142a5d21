// Grants or removes the maintainer role; see docs/deploying-firebase.md.

import {auth} from '../repositories/admin.js';

const [action, email] = process.argv.slice(2);

async function setMaintainer(isMaintainer) {
  const {uid, customClaims} = await auth.getUserByEmail(email);
  await auth.setCustomUserClaims(uid, {
    ...customClaims,
    maintainer: isMaintainer,
  });
  console.log(
    `${email}: maintainer is ${isMaintainer} from the next sign-in, or within an hour.`,
  );
}

if (['grant', 'revoke'].includes(action) && email) {
  setMaintainer(action === 'grant');
} else {
  console.error(
    'Usage: node functions/scripts/setMaintainer.js grant|revoke EMAIL',
  );
  process.exitCode = 1;
}
