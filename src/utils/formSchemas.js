// Schemas for forms that combine or tighten the ones shared with the server.
import {z} from 'zod';
import {
  credentialSchema,
  echoLinkProxySchema,
  licenceSchema,
  stationSchema,
} from './schemas';

export const operatorSchema = licenceSchema
  .refine(({callsign}) => callsign !== null, {
    path: ['callsign'],
    message: 'Enter your callsign.',
  })
  .refine(({licensed}) => licensed, {
    path: ['licensed'],
    message: 'Confirm your licence, or choose to listen only.',
  });

export const profileSchema = z.intersection(licenceSchema, stationSchema);

export const customProxySchema = echoLinkProxySchema.extend(
  credentialSchema.shape,
);
