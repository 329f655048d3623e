import {NIGHT_STATES, NIGHT_WINDOWS} from '@nightjar/domain';
import {z} from 'zod';
import {cityIdSchema, instantSchema} from '../../http/schemas';
import {billSchema, guestSchema} from '../bills/schemas';
import {formerMemberSchema, memberSchema} from '../members/schemas';
import {paymentSchema, transferSchema} from '../payments/schemas';
import {roundSchema, stopSchema} from '../stops/schemas';

export const nightSummarySchema = z
  .object({
    id: z.string(),
    revision: z.int(),
    hostId: z.string(),
    title: z.string(),
    window: z.enum(NIGHT_WINDOWS),
    city: cityIdSchema,
    state: z.enum(NIGHT_STATES),
    eventId: z.string().nullable(),
    startsAt: instantSchema,
    startedAt: instantSchema
      .nullable()
      .meta({description: 'Set when the host started the night early'}),
    endedAt: instantSchema.nullable(),
    cancelledAt: instantSchema.nullable(),
    members: z.array(memberSchema),
    stops: z.array(stopSchema),
    transfers: z.array(transferSchema),
    unreadCount: z.int(),
  })
  .meta({id: 'NightSummary'});

export const nightSchema = nightSummarySchema
  .extend({
    formerMembers: z.array(formerMemberSchema),
    invitedUserIds: z.array(z.string()),
    guests: z.array(guestSchema),
    rounds: z.array(roundSchema),
    bills: z.array(billSchema),
    payments: z.array(paymentSchema),
  })
  .meta({id: 'Night'});

export const nightPageSchema = z
  .object({
    nights: z.array(nightSummarySchema),
    nextCursor: z.string().nullable(),
  })
  .meta({id: 'NightPage'});

export type NightSummary = z.infer<typeof nightSummarySchema>;
export type Night = z.infer<typeof nightSchema>;
export type NightPage = z.infer<typeof nightPageSchema>;
