import {z} from 'zod';
import {getDefaultPort, getNetwork} from '../../radio/networks';
import {
  formatServerAddress,
  parseServerAddress,
} from '../../utils/serverAddress';

function parseTarget(values, context) {
  const {parseTargetId, targetNoun, targetExample, hasModules, requiresServer} =
    getNetwork(values.network);
  const reject = (fieldName, message) => {
    context.addIssue({code: 'custom', path: [fieldName], message});
    return z.NEVER;
  };

  const target = {
    network: values.network,
    targetId: parseTargetId(values.targetId),
    server: null,
  };
  if (target.targetId === null) {
    return reject(
      'targetId',
      `Enter a ${targetNoun}${hasModules ? ' and module' : ''}, such as ${targetExample}.`,
    );
  }
  if (values.server.trim() === '') {
    return requiresServer ? reject('server', 'Choose a server.') : target;
  }
  const address = parseServerAddress(values.server, getDefaultPort(target));
  return address
    ? {...target, server: formatServerAddress(address)}
    : reject(
        'server',
        'Enter a host name or IP address, with an optional :port.',
      );
}

/** Turns the values of TargetFields into `{network, targetId, server}` in canonical form. */
export const targetSchema = z
  .object({network: z.string(), targetId: z.string(), server: z.string()})
  .transform(parseTarget);
