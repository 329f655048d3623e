import {defineWriteRoute, type Route} from '../../http/defineRoute';
import {
  createdSchema,
  nightParamsSchema,
  revisionSchema,
  tapSchema,
} from '../../http/schemas';
import {newNightSchema, nightChangesSchema} from './schemas';
import {
  cancelNight,
  createNight,
  editNight,
  endNight,
  startNight,
} from './service';

const stateChange = {
  method: 'post',
  params: nightParamsSchema,
  body: tapSchema,
  response: revisionSchema,
} as const;

export const nightRoutes: Route[] = [
  defineWriteRoute(
    {
      method: 'post',
      path: '/nights',
      summary: 'Create a night',
      body: newNightSchema,
      response: createdSchema,
    },
    (context, {body}) => createNight(context, body),
  ),
  defineWriteRoute(
    {
      method: 'patch',
      path: '/nights/{nightId}',
      summary: 'Change the title, or the time during planning (host)',
      params: nightParamsSchema,
      body: nightChangesSchema,
      response: revisionSchema,
    },
    (context, {params, body}) => editNight(context, params.nightId, body),
  ),
  defineWriteRoute(
    {
      ...stateChange,
      path: '/nights/{nightId}/start',
      summary: 'Start a night early (host)',
    },
    (context, {params, body}) =>
      startNight(context, params.nightId, body.tappedAt),
  ),
  defineWriteRoute(
    {
      ...stateChange,
      path: '/nights/{nightId}/end',
      summary: 'End a live night (host)',
    },
    (context, {params, body}) =>
      endNight(context, params.nightId, body.tappedAt),
  ),
  defineWriteRoute(
    {
      ...stateChange,
      path: '/nights/{nightId}/cancel',
      summary: 'Cancel a night during planning (host)',
    },
    (context, {params, body}) =>
      cancelNight(context, params.nightId, body.tappedAt),
  ),
];
