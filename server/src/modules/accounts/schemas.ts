import {z} from 'zod';
import {cityIdSchema, instantSchema} from '../../http/schemas';
import {billSchema} from '../bills/schemas';
import {rsvpSchema} from '../members/schemas';
import {messageSchema} from '../messages/schemas';
import {paymentSchema} from '../payments/schemas';
import {monthStatsSchema} from '../stats/schemas';
import {roundSchema, stopSchema} from '../stops/schemas';
import {personSchema, userSchema} from '../users/schemas';

const exportedNightSchema = z.object({
  id: z.string(),
  title: z.string(),
  city: cityIdSchema,
  startsAt: instantSchema,
  status: z.enum(['active', 'left', 'removed']),
  rsvp: rsvpSchema,
  homeAt: instantSchema.nullable(),
  stops: z.array(stopSchema),
  rounds: z.array(roundSchema),
  bills: z.array(billSchema),
  payments: z.array(paymentSchema),
});

export const accountExportSchema = z
  .object({
    exportedAt: instantSchema,
    profile: userSchema,
    appleSubject: z.string().nullable(),
    sessions: z.array(
      z.object({createdAt: instantSchema, pushToken: z.string().nullable()}),
    ),
    nights: z.array(exportedNightSchema),
    invites: z.array(z.object({nightId: z.string(), status: z.string()})),
    messages: z.array(messageSchema),
    reactions: z.array(
      z.object({messageId: z.string(), userId: z.string(), emoji: z.string()}),
    ),
    photoUrls: z.array(z.string()),
    stats: z.array(monthStatsSchema),
    blockedPeople: z.array(personSchema),
    reports: z.array(
      z.object({
        reportedUserId: z.string(),
        reason: z.string(),
        createdAt: instantSchema,
      }),
    ),
  })
  .meta({id: 'AccountExport'});

export type ExportedNight = z.infer<typeof exportedNightSchema>;
export type AccountExport = z.infer<typeof accountExportSchema>;
