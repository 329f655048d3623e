import {RSVPS} from '@nightjar/domain';
import {z} from 'zod';
import {instantSchema} from '../../http/schemas';
import {nightRevisionSchema} from '../memberships/revisions';
import {paymentHandlesSchema, personSchema} from '../users/schemas';

export const rsvpSchema = z.enum(RSVPS);

export const memberSchema = personSchema
  .extend({
    role: z.enum(['host', 'member']),
    rsvp: rsvpSchema,
    lateMinutes: z.int().nullable(),
    homeAt: instantSchema.nullable(),
    paymentHandles: paymentHandlesSchema,
  })
  .meta({id: 'Member'});

export const formerMemberSchema = personSchema
  .extend({isDeleted: z.boolean(), paymentHandles: paymentHandlesSchema})
  .meta({id: 'FormerMember'});

export const rsvpUpdateEvent = {
  name: 'rsvp:update',
  payload: nightRevisionSchema.extend({userId: z.string(), rsvp: rsvpSchema}),
};

export type Member = z.infer<typeof memberSchema>;
export type FormerMember = z.infer<typeof formerMemberSchema>;
