import {BILL_MODES, BILL_STATES, LIMITS} from '@nightjar/domain';
import {z} from 'zod';
import {
  amountSchema,
  currencySchema,
  displayNameSchema,
  idListSchema,
  idSchema,
  instantSchema,
  titleSchema,
} from '../../http/schemas';

const itemInputSchema = z
  .object({
    id: idSchema,
    name: titleSchema.min(1),
    price: amountSchema,
    qty: z.int().min(1).max(LIMITS.quantity),
  })
  .meta({id: 'BillItemInput'});

const billFields = {
  title: titleSchema,
  payerId: idSchema,
  currency: currencySchema,
  mode: z.enum(BILL_MODES),
  state: z.enum(['draft', 'open']),
  total: amountSchema,
  discount: amountSchema,
  tax: amountSchema,
  tip: amountSchema,
  items: z
    .array(itemInputSchema)
    .max(LIMITS.itemsPerBill)
    .refine(
      items => new Set(items.map(item => item.id)).size === items.length,
      'Expected distinct ids',
    ),
  participantIds: idListSchema,
};

export const newBillSchema = z
  .object({
    ...billFields,
    id: idSchema,
    title: billFields.title.default(''),
    state: billFields.state.default('open'),
    discount: amountSchema.default(0),
    tax: amountSchema.default(0),
    tip: amountSchema.default(0),
    items: billFields.items.default([]),
    participantIds: idListSchema.optional().meta({
      description: 'Defaults to the members who are Going when the bill opens',
    }),
    treatingMemberId: idSchema
      .nullish()
      .meta({description: 'Only the caller, who is also the default'}),
  })
  .meta({id: 'NewBill'});

export const billChangesSchema = z
  .object({
    ...billFields,
    mode: billFields.mode.exclude(['treat']),
    state: z.literal('open'),
    items: billFields.items.meta({description: 'Added or changed items only'}),
    removedItemIds: z.array(idSchema).max(LIMITS.itemsPerBill),
  })
  .partial()
  .meta({id: 'BillChanges'});

const itemIdsSchema = z.array(idSchema).max(LIMITS.itemsPerBill);

export const unclaimedSplitSchema = z.object({
  itemIds: itemIdsSchema,
  participantIds: idListSchema,
});
export const itemSplitSchema = z.object({
  newItemIds: itemIdsSchema.meta({
    description: 'One id per unit after the first',
  }),
});
export const newGuestSchema = z.object({
  id: idSchema,
  displayName: displayNameSchema,
});

export const guestSchema = z
  .object({id: z.string(), displayName: z.string()})
  .meta({id: 'Guest'});

const itemSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    price: z.int(),
    qty: z.int(),
    claimedBy: z.array(z.string()),
  })
  .meta({id: 'BillItem'});
const shareSchema = z
  .object({userId: z.string(), amount: z.int(), settled: z.boolean()})
  .meta({id: 'Share'});

export const billSchema = z
  .object({
    id: z.string(),
    nightId: z.string(),
    authorId: z.string(),
    payerId: z.string(),
    title: z.string(),
    currency: currencySchema,
    mode: z.enum(BILL_MODES),
    state: z.enum(BILL_STATES),
    total: z.int(),
    discount: z.int(),
    tax: z.int(),
    tip: z.int(),
    items: z.array(itemSchema),
    participantIds: z.array(z.string()),
    treatingMemberId: z.string().nullable(),
    modeBeforeTreat: z.enum(BILL_MODES).nullable(),
    receiptPhotoUrl: z.string().nullable(),
    shares: z.array(shareSchema),
    unclaimedAmount: z.int(),
    createdAt: instantSchema,
  })
  .meta({id: 'Bill'});

export type BillItemInput = z.infer<typeof itemInputSchema>;
export type NewBill = z.infer<typeof newBillSchema>;
export type BillChanges = z.infer<typeof billChangesSchema>;
export type UnclaimedSplit = z.infer<typeof unclaimedSplitSchema>;
export type Guest = z.infer<typeof guestSchema>;
export type Bill = z.infer<typeof billSchema>;
