import {LATE_MINUTES, RSVPS} from '@nightjar/domain';
import {z} from 'zod';
import {idSchema, instantSchema, tapSchema} from '../../http/schemas';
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

const eventKey = {id: idSchema, nightId: idSchema};

export const lateSchema = z.object({
  ...eventKey,
  minutes: z
    .literal(LATE_MINUTES)
    .nullable()
    .meta({description: 'Null means "I’m here"'}),
});
export const homeSchema = tapSchema.extend(eventKey);

export const rsvpUpdateEvent = {
  name: 'rsvp:update',
  payload: nightRevisionSchema.extend({userId: z.string(), rsvp: rsvpSchema}),
};

export type Member = z.infer<typeof memberSchema>;
export type FormerMember = z.infer<typeof formerMemberSchema>;
export type Late = z.infer<typeof lateSchema>;
export type Home = z.infer<typeof homeSchema>;
