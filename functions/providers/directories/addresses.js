import {hostSchema, portSchema} from '../../schemas/index.js';

export const hasHost = row => hostSchema.safeParse(row.host).success;
export const hasHostAndPort = row =>
  hasHost(row) && portSchema.safeParse(row.port).success;
