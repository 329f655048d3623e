import {z} from 'zod';
import {defineWriteRoute, type Route} from '../../http/defineRoute';
import {
  createdSchema,
  emptySchema,
  idSchema,
  nightParamsSchema,
  revisionSchema,
} from '../../http/schemas';
import {createRound, deleteRound, editRound} from './rounds';
import {
  countSchema,
  newRoundSchema,
  newStopSchema,
  roundChangesSchema,
  stopChangesSchema,
} from './schemas';
import {createStop, deleteStop, editStop, setOwnDrinks} from './service';

const stopParamsSchema = z.object({stopId: idSchema});
const stopWrite = {
  path: '/stops/{stopId}',
  params: stopParamsSchema,
  response: revisionSchema,
};
const roundWrite = {
  path: '/rounds/{roundId}',
  params: z.object({roundId: idSchema}),
  response: revisionSchema,
};

export const stopRoutes: Route[] = [
  defineWriteRoute(
    {
      method: 'post',
      path: '/nights/{nightId}/stops',
      summary: 'Add a stop',
      params: nightParamsSchema,
      body: newStopSchema,
      response: createdSchema,
    },
    (context, {params, body}) => createStop(context, params.nightId, body),
  ),
  defineWriteRoute(
    {
      ...stopWrite,
      method: 'patch',
      summary: 'Edit or move a stop (author or host)',
      body: stopChangesSchema,
    },
    (context, {params, body}) => editStop(context, params.stopId, body),
  ),
  defineWriteRoute(
    {
      ...stopWrite,
      method: 'delete',
      summary: 'Delete a stop with its rounds (author or host)',
    },
    (context, {params}) => deleteStop(context, params.stopId),
  ),
  defineWriteRoute(
    {
      method: 'put',
      path: '/stops/{stopId}/own-drinks',
      summary: "Set or clear the caller's private drink count",
      params: stopParamsSchema,
      body: z.object({drinks: countSchema.nullable()}),
      response: emptySchema,
    },
    (context, {params, body}) => {
      setOwnDrinks(context, params.stopId, body.drinks);
      return {};
    },
  ),
  defineWriteRoute(
    {
      method: 'post',
      path: '/stops/{stopId}/rounds',
      summary: 'Add a round',
      params: stopParamsSchema,
      body: newRoundSchema,
      response: createdSchema,
    },
    (context, {params, body}) => createRound(context, params.stopId, body),
  ),
  defineWriteRoute(
    {
      ...roundWrite,
      method: 'patch',
      summary: 'Edit a round (author, buyer or host)',
      body: roundChangesSchema,
    },
    (context, {params, body}) => editRound(context, params.roundId, body),
  ),
  defineWriteRoute(
    {
      ...roundWrite,
      method: 'delete',
      summary: 'Delete a round (author, buyer or host)',
    },
    (context, {params}) => deleteRound(context, params.roundId),
  ),
];
