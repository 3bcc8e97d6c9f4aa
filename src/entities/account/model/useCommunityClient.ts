import {ApiError, getErrorKind} from '@/shared/api/ApiError';
import type {CommunityApi} from '@/shared/api/createCommunityApi';
import {useServices} from '@/shared/services/Services';

import {useSessionStoreApi} from './sessionStore';

interface CommunityClient {
  sendRequest<Result>(
    request: (api: CommunityApi) => Promise<Result>,
  ): Promise<Result>;
  /** Ends the session when the server rejects its token. */
  sendAuthorizedRequest<Result>(
    request: (api: CommunityApi, token: string) => Promise<Result>,
  ): Promise<Result>;
}

/** Refuses a request that cannot succeed; being offline is reported first. */
export function useCommunityClient(): CommunityClient {
  const {communityApi, connectivity} = useServices();
  const sessionStore = useSessionStoreApi();

  const sendRequest: CommunityClient['sendRequest'] = request =>
    connectivity.isOnline()
      ? request(communityApi)
      : Promise.reject(new ApiError('offline'));

  return {
    sendRequest,
    sendAuthorizedRequest: request =>
      sendRequest(async api => {
        const {session, setSession} = sessionStore.getState();
        if (!session) {
          throw new ApiError('unauthorized');
        }
        try {
          return await request(api, session.token);
        } catch (error) {
          const isCurrentSession = sessionStore.getState().session === session;
          if (isCurrentSession && getErrorKind(error) === 'unauthorized') {
            setSession(undefined);
          }
          throw error;
        }
      }),
  };
}
