const PASSWORD = 'overlink-73';

/** The accounts that `npm run dev` creates in the Auth emulator. */
export const TEST_LOGINS = {
  operator: {email: 'operator@example.org', password: PASSWORD},
  listener: {email: 'listener@example.org', password: PASSWORD},
  maintainer: {email: 'maintainer@example.org', password: PASSWORD},
};
