import uuid from 'react-native-uuid';
import {getDefaultPort} from '../../radio/networks';
import {compareBy} from '../../utils/compareBy';
import {deriveObservable} from '../../utils/deriveObservable';
import {omitEmptyFields} from '../../utils/omitEmptyFields';
import {savedServerSchema} from '../../utils/schemas';
import {
  formatServerAddress,
  parseServerAddress,
} from '../../utils/serverAddress';
import {parseInput} from '../validation/parseInput';

const getSecretName = serverId => `server-${serverId}`;

/** The user's own DMR and IAX servers, each with its own secret. */
export function createSavedServersService({collection, credentials}) {
  const list = deriveObservable([collection, credentials.state], () =>
    collection
      .getAll()
      .map(({id, network, name, host, port, username = null, node = null}) => ({
        id,
        network,
        name,
        host,
        port,
        username,
        node,
        server: formatServerAddress({host, port}),
        secret: credentials.getSecret(getSecretName(id)),
      }))
      .sort(compareBy(server => server.name.toLowerCase())),
  );

  return {
    list,

    /** Returns the saved server at exactly the address of `target`, or undefined. */
    findByTarget(target) {
      const address = parseServerAddress(
        target.server ?? '',
        getDefaultPort(target),
      );
      const candidates = list
        .getValue()
        .filter(
          ({network, host, port}) =>
            network === target.network &&
            host === address?.host &&
            port === address.port,
        );
      return (
        candidates.find(({node}) => node === target.targetId) ?? candidates[0]
      );
    },

    async save(input) {
      const {secret, ...fields} = parseInput(savedServerSchema, input);
      const id = input.id ?? uuid.v4();
      await credentials.setSecret(getSecretName(id), secret);
      await collection.put(omitEmptyFields({id, ...fields}));
      return id;
    },

    async remove(id) {
      await collection.remove(id);
      await credentials.removeSecret(getSecretName(id));
    },
  };
}
