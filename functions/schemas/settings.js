import {z} from 'zod';
import {
  allowBlank,
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  hostSchema,
  nodeNumberSchema,
  portSchema,
} from './fields.js';

export const TX_TIMEOUT_RANGE_SEC = {min: 30, max: 600};

export const settingsSchema = z.object({
  codec: z.enum(['BUILTIN', 'AMBE_USB', 'AMBE_SERVER']),
  ambeHost: allowBlank(hostSchema),
  ambePort: allowBlank(portSchema),
  txTimeoutSec: createIntegerSchema(
    TX_TIMEOUT_RANGE_SEC,
    `Choose a time-out from ${TX_TIMEOUT_RANGE_SEC.min} to ${TX_TIMEOUT_RANGE_SEC.max} seconds.`,
  ),
  pttKeyCode: z.int().nullable(),
  btPttEnabled: z.boolean(),
  aslDuplex: z.boolean(),
  theme: z.enum(['dark', 'light', 'system']),
  defaultBand: createOptionalTextSchema(16),
  echoLinkProxyMode: z.enum(['DIRECT', 'PUBLIC', 'CUSTOM']),
  echoLinkProxyHost: allowBlank(hostSchema),
  echoLinkProxyPort: allowBlank(portSchema),
  brandMeisterServer: createOptionalTextSchema(260),
});

export const ambeServerSchema = z.object({
  ambeHost: hostSchema,
  ambePort: portSchema,
});
export const echoLinkProxySchema = z.object({
  echoLinkProxyHost: hostSchema,
  echoLinkProxyPort: portSchema,
});

export const credentialSchema = z.object({
  secret: createRequiredTextSchema(256, 'Enter the password or key.'),
});

export const savedServerSchema = credentialSchema
  .extend({
    network: z.enum(['DMR_OTHER', 'IAX']),
    name: createRequiredTextSchema(120, 'Give this server a name.'),
    host: hostSchema,
    port: portSchema,
    username: createOptionalTextSchema(80),
    node: allowBlank(nodeNumberSchema),
  })
  .refine(({network, username}) => network !== 'IAX' || username !== null, {
    path: ['username'],
    message: 'Enter the user name.',
  })
  .refine(({network, node}) => network !== 'IAX' || node !== null, {
    path: ['node'],
    message: 'Enter the node number.',
  });
