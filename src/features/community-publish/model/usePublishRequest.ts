import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';

import {useCommunityClient} from '@/entities/account/model/useCommunityClient';
import {encodeLayoutJson} from '@/entities/community-layout/model/layoutJson';
import {useLayoutStoreApi} from '@/entities/store/model/layoutStore';
import type {Store} from '@/entities/store/model/Store';
import {getErrorKind} from '@/shared/api/ApiError';
import type {CommunityApi} from '@/shared/api/createCommunityApi';
import type {CommunityLayout, LayoutInput} from '@/shared/api/types';
import {createId} from '@/shared/lib/createId';

import type {PublishFormValues} from './publishFormSchema';

/** The aisles come from `store`, or stay as `published` when there is no store. */
export type PublishSource =
  | {store: Store; published?: CommunityLayout}
  | {store: undefined; published: CommunityLayout};

type PublishRequest = UseMutationResult<void, Error, PublishFormValues> & {
  /** True when the layout is on the map, and only its photo failed. */
  hasPhotoFailure: boolean;
};

/** Sends the layout, then its photo. Repeating it never creates a second record. */
export function usePublishRequest({
  store,
  published,
}: PublishSource): PublishRequest {
  const {sendAuthorizedRequest} = useCommunityClient();
  const layoutStore = useLayoutStoreApi();
  const [idempotencyKey] = useState(createId);
  const [isLayoutSent, setIsLayoutSent] = useState(false);

  async function sendLayout(
    api: CommunityApi,
    token: string,
    input: LayoutInput,
  ): Promise<CommunityLayout> {
    if (published) {
      try {
        return await api.updateLayout(token, published.recordId, input);
      } catch (error) {
        // The record was unpublished elsewhere, or is another account's.
        if (getErrorKind(error) !== 'notFound') {
          throw error;
        }
      }
    }
    return api.publishLayout(token, input, idempotencyKey);
  }

  function linkStoreToRecord(communityId: string): void {
    // The store may have been edited or deleted while the request ran.
    const {stores, saveStore} = layoutStore.getState();
    const currentStore = stores.find(({id}) => id === store?.id);
    if (currentStore) {
      saveStore({...currentStore, communityId});
    }
  }

  const mutation = useMutation({
    onMutate: () => setIsLayoutSent(false),
    mutationFn: ({storeName, areaName, position, photo}: PublishFormValues) =>
      sendAuthorizedRequest(async (api, token) => {
        const layout = await sendLayout(api, token, {
          storeName,
          areaName,
          ...position,
          layoutJson: store ? encodeLayoutJson(store) : published.layoutJson,
        });
        linkStoreToRecord(layout.recordId);
        setIsLayoutSent(true);
        if (photo.kind === 'picked') {
          await api.uploadPhoto(token, layout.recordId, photo);
        } else if (photo.kind === 'none' && layout.photoUrl) {
          await api.deletePhoto(token, layout.recordId);
        }
      }),
  });

  return {...mutation, hasPhotoFailure: mutation.isError && isLayoutSent};
}
