/**
 * Runs each of `starters`, which resolve to `{close}`, and returns one `{close}`
 * for them all. If one fails, those before it are closed.
 */
export async function startServers(starters) {
  const servers = [];

  async function close() {
    await Promise.all(servers.splice(0).map(server => server.close()));
  }

  try {
    for (const startServer of starters) {
      servers.push(await startServer());
    }
  } catch (error) {
    await close();
    throw error;
  }
  return {close};
}
