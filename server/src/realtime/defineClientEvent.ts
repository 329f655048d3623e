import type {z} from 'zod';
import type {SessionContext, WriteContext} from '../context';
import {runIdempotentTransaction} from '../db/transactions';
import {parseInput} from '../errors';

interface ClientEventDeclaration<
  Payload = z.ZodType,
  Acknowledgement = z.ZodType,
> {
  name: string;
  payload: Payload;
  acknowledgement: Acknowledgement;
}

export interface ClientEvent extends ClientEventDeclaration {
  respond: (context: SessionContext, rawPayload: unknown) => Promise<unknown>;
}

/** A socket event that runs in one transaction, with the payload's `id` as its idempotency key. */
export function defineClientEvent<
  Payload extends z.ZodType<{id?: string}>,
  Acknowledgement extends z.ZodType,
>(
  declaration: ClientEventDeclaration<Payload, Acknowledgement>,
  handle: (
    context: WriteContext,
    payload: z.output<Payload>,
  ) => z.output<Acknowledgement>,
): ClientEvent {
  return {
    ...declaration,
    respond: (context, rawPayload) => {
      const payload = parseInput(declaration.payload, rawPayload);
      return runIdempotentTransaction(
        context,
        {id: payload.id, name: declaration.name},
        writeContext => handle(writeContext, payload),
      );
    },
  };
}
