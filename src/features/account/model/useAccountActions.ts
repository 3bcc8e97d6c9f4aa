import {useQueryClient} from '@tanstack/react-query';

import {useSessionStore} from '@/entities/account/model/sessionStore';
import {useCommunityClient} from '@/entities/account/model/useCommunityClient';
import {useLayoutStoreApi} from '@/entities/store/model/layoutStore';
import {getErrorKind} from '@/shared/api/ApiError';
import type {OwnLayout} from '@/shared/api/types';
import {useShowToast} from '@/shared/ui/Toast';

import {OWN_LAYOUTS_KEY} from './useOwnLayouts';

interface AccountActions {
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  unpublishLayout(layout: OwnLayout): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const showToast = useShowToast();
  const queryClient = useQueryClient();
  const {sendAuthorizedRequest} = useCommunityClient();
  const layoutStore = useLayoutStoreApi();
  const setSession = useSessionStore(state => state.setSession);

  function unlinkPublishedStores(
    isDeleted: (recordId: string) => boolean,
  ): void {
    const {stores, saveStore} = layoutStore.getState();
    for (const {communityId, ...store} of stores) {
      if (store.kind === 'custom' && communityId && isDeleted(communityId)) {
        saveStore(store);
      }
    }
  }

  return {
    async signOut() {
      // Signing out must work offline; a token that is not revoked expires.
      sendAuthorizedRequest((api, token) => api.revokeToken(token)).catch(
        () => {},
      );
      const isStored = await setSession(undefined);
      showToast({
        message: isStored
          ? "You're signed out"
          : "Signed out, but this phone couldn't forget the sign-in",
      });
    },
    async deleteAccount() {
      await sendAuthorizedRequest((api, token) => api.deleteAccount(token));
      unlinkPublishedStores(() => true);
      await setSession(undefined);
      showToast({message: 'Your account is deleted'});
    },
    async unpublishLayout({recordId, storeName}) {
      try {
        await sendAuthorizedRequest((api, token) =>
          api.unpublishLayout(token, recordId),
        );
      } catch (error) {
        // An earlier attempt that timed out may have succeeded.
        if (getErrorKind(error) !== 'notFound') {
          throw error;
        }
      }
      unlinkPublishedStores(communityId => communityId === recordId);
      queryClient.setQueriesData<OwnLayout[]>(
        {queryKey: [OWN_LAYOUTS_KEY]},
        layouts => layouts?.filter(layout => layout.recordId !== recordId),
      );
      showToast({message: `${storeName} is off the map`});
    },
  };
}
