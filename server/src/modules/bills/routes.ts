import {z} from 'zod';
import {defineWriteRoute, type Route} from '../../http/defineRoute';
import {
  createdSchema,
  idSchema,
  nightParamsSchema,
  revisionSchema,
} from '../../http/schemas';
import {definePhotoRoute} from '../photos/definePhotoRoute';
import {setClaim, splitItemQuantity, splitUnclaimedItems} from './claims';
import {addGuest} from './participants';
import {
  billChangesSchema,
  itemSplitSchema,
  newBillSchema,
  newGuestSchema,
  unclaimedSplitSchema,
} from './schemas';
import {
  attachReceipt,
  cancelTreat,
  createBill,
  deleteBill,
  editBill,
  requireEditableBill,
  startTreat,
} from './service';

const billWrite = {
  params: z.object({billId: idSchema}),
  response: revisionSchema,
};
const claimWrite = {
  path: '/bill-items/{itemId}/claims/{userId}',
  params: z.object({itemId: idSchema, userId: idSchema}),
  response: revisionSchema,
};

export const billRoutes: Route[] = [
  defineWriteRoute(
    {
      method: 'post',
      path: '/nights/{nightId}/bills',
      summary: 'Create a bill',
      params: nightParamsSchema,
      body: newBillSchema,
      response: createdSchema,
    },
    (context, {params, body}) => createBill(context, params.nightId, body),
  ),
  defineWriteRoute(
    {
      ...billWrite,
      method: 'patch',
      path: '/bills/{billId}',
      summary: 'Edit a bill (author or payer)',
      body: billChangesSchema,
    },
    (context, {params, body}) => editBill(context, params.billId, body),
  ),
  defineWriteRoute(
    {
      ...billWrite,
      method: 'delete',
      path: '/bills/{billId}',
      summary: 'Delete a bill (author or payer)',
    },
    (context, {params}) => deleteBill(context, params.billId),
  ),
  definePhotoRoute(
    {
      ...billWrite,
      method: 'put',
      path: '/bills/{billId}/receipt',
      summary: "Attach the receipt's photo (author or payer)",
    },
    {
      authorize: (context, {billId}) => requireEditableBill(context, billId),
      attachPhoto: (context, {billId}, photo) =>
        attachReceipt(context, billId, photo.id),
    },
  ),
  defineWriteRoute(
    {
      ...billWrite,
      method: 'put',
      path: '/bills/{billId}/treat',
      summary: 'Assign the whole bill to the caller',
    },
    (context, {params}) => startTreat(context, params.billId),
  ),
  defineWriteRoute(
    {
      ...billWrite,
      method: 'delete',
      path: '/bills/{billId}/treat',
      summary: 'Cancel a treat (treating member, author or payer)',
    },
    (context, {params}) => cancelTreat(context, params.billId),
  ),
  defineWriteRoute(
    {
      ...billWrite,
      method: 'post',
      path: '/bills/{billId}/split-unclaimed',
      summary: 'Split unclaimed items equally (author, payer or host)',
      body: unclaimedSplitSchema,
    },
    (context, {params, body}) =>
      splitUnclaimedItems(context, params.billId, body),
  ),
  defineWriteRoute(
    {
      ...claimWrite,
      method: 'put',
      summary: 'Claim an item (claimant, payer or host)',
    },
    (context, {params}) =>
      setClaim(context, params.itemId, params.userId, true),
  ),
  defineWriteRoute(
    {
      ...claimWrite,
      method: 'delete',
      summary: 'Release a claim (claimant, payer or host)',
    },
    (context, {params}) =>
      setClaim(context, params.itemId, params.userId, false),
  ),
  defineWriteRoute(
    {
      method: 'post',
      path: '/bill-items/{itemId}/split',
      summary: 'Split a quantity into single items',
      params: z.object({itemId: idSchema}),
      body: itemSplitSchema,
      response: revisionSchema,
    },
    (context, {params, body}) =>
      splitItemQuantity(context, params.itemId, body.newItemIds),
  ),
  defineWriteRoute(
    {
      method: 'post',
      path: '/nights/{nightId}/guests',
      summary: 'Add a guest who has no account',
      params: nightParamsSchema,
      body: newGuestSchema,
      response: createdSchema,
    },
    (context, {params, body}) => addGuest(context, params.nightId, body),
  ),
];
