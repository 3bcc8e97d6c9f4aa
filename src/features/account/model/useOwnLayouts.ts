import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useCommunityClient} from '@/entities/account/model/useCommunityClient';
import type {OwnLayout} from '@/shared/api/types';

export const OWN_LAYOUTS_KEY = 'ownLayouts';

/** Loads again whenever the screen regains focus, so that an update shows. */
export function useOwnLayouts(authorId: string): UseQueryResult<OwnLayout[]> {
  const {sendAuthorizedRequest} = useCommunityClient();

  return useQuery({
    queryKey: [OWN_LAYOUTS_KEY, authorId],
    queryFn: () =>
      sendAuthorizedRequest((api, token) => api.listOwnLayouts(token)),
    enabled: useIsFocused(),
    gcTime: 0,
  });
}
