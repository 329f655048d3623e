import {z} from 'zod';
import {runIdempotentTransaction} from '../../db/transactions';
import {
  defineRoute,
  defineWriteRoute,
  getOperationKey,
  type Route,
} from '../../http/defineRoute';
import {definePhotoRoute} from '../photos/definePhotoRoute';
import {getUser} from './queries';
import {personSchema, profileChangesSchema, userSchema} from './schemas';
import {
  listCrew,
  replaceProfilePhoto,
  serializeUser,
  updateProfile,
} from './service';

const photoWrite = {
  path: '/me/photo',
  response: z.object({photoUrl: z.string().nullable()}),
};

export const userRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me',
      summary: "Read the caller's profile",
      response: userSchema,
    },
    ({db, userId}) => serializeUser(getUser(db, userId)),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/me',
      summary: "Change the caller's profile",
      body: profileChangesSchema,
      response: userSchema,
    },
    async (context, {body, request}) => {
      // The profile is read afterwards, so the stored result holds no personal data.
      await runIdempotentTransaction(
        context,
        getOperationKey(request, 'patch /me'),
        writeContext => {
          updateProfile(writeContext, body);
          return {};
        },
      );
      return serializeUser(getUser(context.db, context.userId));
    },
  ),
  definePhotoRoute(
    {...photoWrite, method: 'put', summary: "Replace the caller's photo"},
    {
      attachPhoto: (context, _params, photo) =>
        replaceProfilePhoto(context, photo.id),
    },
  ),
  defineWriteRoute(
    {...photoWrite, method: 'delete', summary: "Remove the caller's photo"},
    context => replaceProfilePhoto(context, null),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/crew',
      summary: 'List people who have shared a night with the caller',
      response: z.object({people: z.array(personSchema)}),
    },
    context => ({people: listCrew(context)}),
  ),
];
