import {z} from 'zod';
import {
  defineRoute,
  defineWriteRoute,
  type Route,
} from '../../http/defineRoute';
import {
  createdSchema,
  currencySchema,
  emptySchema,
  idSchema,
  nightParamsSchema,
  revisionSchema,
} from '../../http/schemas';
import {newPaymentSchema, transferSchema} from './schemas';
import {recordPayment, sendPaymentReminder, undoPayment} from './service';
import {listUserTransfers} from './settlement';

export const paymentRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me/transfers',
      summary: "List the caller's open transfers in all nights",
      response: z.object({transfers: z.array(transferSchema)}),
    },
    ({db, userId}) => ({transfers: listUserTransfers(db, userId)}),
  ),
  defineWriteRoute(
    {
      method: 'post',
      path: '/nights/{nightId}/payments',
      summary: 'Record a payment (sender or recipient)',
      params: nightParamsSchema,
      body: newPaymentSchema,
      response: createdSchema,
    },
    (context, {params, body}) => recordPayment(context, params.nightId, body),
  ),
  defineWriteRoute(
    {
      method: 'delete',
      path: '/payments/{paymentId}',
      summary: 'Undo a payment (sender or recipient)',
      params: z.object({paymentId: idSchema}),
      response: revisionSchema,
    },
    (context, {params}) => undoPayment(context, params.paymentId),
  ),
  defineWriteRoute(
    {
      method: 'post',
      path: '/nights/{nightId}/payment-reminders',
      summary: 'Remind someone of what they owe the caller',
      params: nightParamsSchema,
      body: z.object({senderId: idSchema, currency: currencySchema}),
      response: emptySchema,
    },
    (context, {params, body}) => {
      sendPaymentReminder(context, params.nightId, body);
      return {};
    },
  ),
];
