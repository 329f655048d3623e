import {z} from 'zod';
import {cityIdSchema, currencySchema, instantSchema} from '../../http/schemas';

export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM');

const totalsSchema = z
  .array(z.object({amount: z.int(), currency: currencySchema}))
  .meta({description: 'One total per currency'});

export const nightStatsSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    city: cityIdSchema,
    startsAt: instantSchema,
    isAttended: z.boolean().meta({
      description: 'False for a night that only has spending or drinks',
    }),
    shares: totalsSchema,
    rounds: totalsSchema,
    drinks: z.int(),
  })
  .meta({id: 'NightStats'});

export const monthStatsSchema = z
  .object({
    userId: z.string(),
    month: z.string(),
    nights: z.int(),
    spent: totalsSchema,
    drinks: z.int(),
    nightStats: z.array(nightStatsSchema),
  })
  .meta({id: 'MonthStats'});

export type NightStats = z.infer<typeof nightStatsSchema>;
export type MonthStats = z.infer<typeof monthStatsSchema>;
