import {RSVPS} from '@nightjar/domain';
import {z} from 'zod';
import {cityIdSchema, currencySchema, instantSchema} from '../../http/schemas';

const detailSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum([
      'invite',
      'rescheduled',
      'cancelled',
      'home',
      'homeReminder',
    ]),
  }),
  z.object({kind: z.literal('rsvp'), rsvp: z.enum(RSVPS).exclude(['none'])}),
  z.object({
    kind: z.literal('message'),
    messageId: z.string(),
    excerpt: z.string().nullable().meta({description: 'Null for a photo'}),
  }),
  z.object({kind: z.literal('late'), minutes: z.int()}),
  z.object({kind: z.literal('bill'), billId: z.string()}),
  z.object({
    kind: z.enum(['payment', 'paymentReminder']),
    paymentId: z.string().optional(),
    amount: z.int(),
    currency: currencySchema,
  }),
]);

export const pushPayloadSchema = z.object({
  night: z.object({id: z.string(), title: z.string(), city: cityIdSchema}),
  actor: z.object({userId: z.string(), displayName: z.string()}),
  detail: detailSchema,
});

export const notificationEvent = {
  name: 'notification:new',
  payload: z.object({
    collapseKey: z.string().meta({
      description: 'A notification replaces the previous one with the same key',
    }),
    createdAt: instantSchema.meta({
      description: 'Send the latest as `auth.notifiedAt` in the next handshake',
    }),
    payload: pushPayloadSchema,
  }),
};

export type NotificationDetail = z.infer<typeof detailSchema>;
export type PushPayload = z.infer<typeof pushPayloadSchema>;
export type Notification = z.infer<typeof notificationEvent.payload>;
