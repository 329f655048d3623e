import {NOTIFICATION_TOPICS, PAYMENT_HANDLE_PATTERN} from '@nightjar/domain';
import {z} from 'zod';
import {
  cityIdSchema,
  displayNameSchema,
  instantSchema,
} from '../../http/schemas';

const handleSchema = z.string().regex(PAYMENT_HANDLE_PATTERN).optional();

export const paymentHandlesSchema = z
  .strictObject({
    paypal: handleSchema,
    monzo: handleSchema,
    revolut: handleSchema,
    venmo: handleSchema,
  })
  .meta({id: 'PaymentHandles'});

const mutedTopicsSchema = z
  .array(z.enum(NOTIFICATION_TOPICS))
  .max(NOTIFICATION_TOPICS.length);

export const personSchema = z
  .object({
    userId: z.string(),
    displayName: z.string(),
    photoUrl: z.string().nullable(),
  })
  .meta({id: 'Person', description: 'What other people see of a user'});

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string().nullable(),
    displayName: z
      .string()
      .meta({description: 'Empty until the profile is set up'}),
    photoUrl: z.string().nullable(),
    birthDate: z.iso.date().nullable(),
    homeCity: cityIdSchema.nullable(),
    paymentHandles: paymentHandlesSchema,
    mutedTopics: mutedTopicsSchema,
    createdAt: instantSchema,
  })
  .meta({id: 'User'});

export const profileChangesSchema = z
  .object({
    displayName: displayNameSchema,
    homeCity: cityIdSchema,
    paymentHandles: paymentHandlesSchema,
    mutedTopics: mutedTopicsSchema,
  })
  .partial()
  .meta({id: 'ProfileChanges'});

export type Person = z.infer<typeof personSchema>;
export type User = z.infer<typeof userSchema>;
