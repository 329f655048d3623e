import {LIMITS} from '@nightjar/domain';
import {z} from 'zod';
import {currencySchema, idSchema, instantSchema} from '../../http/schemas';

export const transferSchema = z
  .object({
    senderId: z.string(),
    recipientId: z.string(),
    amount: z.int(),
    currency: currencySchema,
  })
  .meta({id: 'Transfer'});

export const paymentSchema = transferSchema
  .extend({id: z.string(), createdAt: instantSchema})
  .meta({id: 'Payment'});

export const newPaymentSchema = z
  .object({
    id: idSchema,
    senderId: idSchema,
    recipientId: idSchema,
    // One transfer can net every bill of the night.
    amount: z
      .int()
      .min(1)
      .max(LIMITS.amount * LIMITS.billsPerNight),
    currency: currencySchema,
    seenPaymentCount: z.int().min(0).meta({
      description:
        'Payments that the device has seen for this pair and currency',
    }),
  })
  .refine(payment => payment.senderId !== payment.recipientId, {
    path: ['recipientId'],
    error: 'Expected a recipient other than the sender',
  })
  .meta({id: 'NewPayment'});

export type Payment = z.infer<typeof paymentSchema>;
export type NewPayment = z.infer<typeof newPaymentSchema>;
