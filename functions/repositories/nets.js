import {readFile} from 'node:fs/promises';
import {firestore} from './admin.js';

const BUNDLED_NETS_URL = new URL('../data/nets.json', import.meta.url);

/** The bundled nets, with the fields of each `nets/{id}` document laid over the net of that id. */
export async function readNets() {
  const netsById = new Map(
    JSON.parse(await readFile(BUNDLED_NETS_URL, 'utf8')).map(net => [
      net.id,
      net,
    ]),
  );
  for (const snapshot of (await firestore.collection('nets').get()).docs) {
    netsById.set(snapshot.id, {
      ...netsById.get(snapshot.id),
      ...snapshot.data(),
      id: snapshot.id,
    });
  }
  return [...netsById.values()].filter(net => !net.isRemoved);
}
