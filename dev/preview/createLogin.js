import {randomUUID} from 'node:crypto';
import {seedAccount} from '../seed/seedAccount';

const OPERATOR_PROFILE = {
  callsign: 'N0CALL',
  licensed: true,
  gridSquare: 'EN34',
  dmrId: 3100000,
};
export const LISTENER_PROFILE = {callsign: null, licensed: false};

export function generateLogin() {
  return {
    email: `op-${randomUUID().slice(0, 8)}@example.org`,
    password: randomUUID(),
  };
}

/** Creates an account in the running emulators, and resolves to its login. */
export async function createLogin({
  ports,
  profile = OPERATOR_PROFILE,
  ...options
}) {
  const login = generateLogin();
  await seedAccount({ports, profile, ...login, ...options});
  return login;
}
