import {useContext} from 'react';
import {useServices} from '../context/ServicesContext';
import {SessionContext} from '../context/SessionContext';
import {buildUrl} from '../utils/urls';

/** Resolves a server path with the session's photo token. The URI of a local file is returned unchanged. */
export function usePhotoUri(photoUrl: string | null): string | null {
  const {backend} = useServices();
  const session = useContext(SessionContext);
  if (session === null || !photoUrl?.startsWith('/')) {
    return photoUrl;
  }
  return buildUrl(backend.url + photoUrl, {token: session.photoToken});
}
