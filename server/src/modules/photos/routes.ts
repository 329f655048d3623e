import {z} from 'zod';
import {parseInput} from '../../errors';
import type {Route} from '../../http/defineRoute';
import {idSchema} from '../../http/schemas';
import {requirePhotoAccess} from './access';
import {getPhotoPath} from './storage';

const params = z.object({photoId: idSchema});
const query = z.object({
  token: z.string().optional().meta({description: "The session's photoToken"}),
});

export const photoRoutes: Route[] = [
  {
    method: 'get',
    path: '/photos/{photoId}',
    summary: 'Read a photo',
    access: 'public',
    params,
    query,
    response: z.file(),
    responseType: 'image/jpeg',
    respond(context, request, response) {
      const {photoId} = parseInput(params, request.params);
      requirePhotoAccess(
        context,
        photoId,
        parseInput(query, request.query).token,
      );
      response.sendFile(getPhotoPath(context, photoId), {
        dotfiles: 'allow',
        headers: {'Cache-Control': 'private, max-age=604800, immutable'},
      });
    },
  },
];
