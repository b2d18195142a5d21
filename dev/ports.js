const DEFAULT_PORT_BASE = 9400;

/** One instance of the local servers uses this many consecutive ports. */
export const PORT_RANGE_SIZE = 100;

const PORT_OFFSETS = {
  preview: 0,
  ambeServer: 1,
  auth: 10,
  firestore: 11,
  functions: 12,
  firestoreWebSocket: 13,
  hub: 14,
  logging: 15,
  eventarc: 16,
  tasks: 17,
  apis: 20,
  dns: 21,
  // The first of the ports that dev/reflectors/localServers.js assigns.
  reflectors: 50,
};

function getConfiguredBase() {
  return Number(
    globalThis.process?.env.OVERLINK_PORT_BASE ?? DEFAULT_PORT_BASE,
  );
}

/** Returns every local port by name. `base` defaults to OVERLINK_PORT_BASE. */
export function getPorts(base = getConfiguredBase()) {
  const entries = Object.entries(PORT_OFFSETS).map(([name, offset]) => [
    name,
    base + offset,
  ]);
  return {base, ...Object.fromEntries(entries)};
}
