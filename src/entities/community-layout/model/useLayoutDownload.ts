import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useCommunityClient} from '@/entities/account/model/useCommunityClient';
import type {CommunityLayout} from '@/shared/api/types';

export function useLayoutDownload(
  recordId: string,
): UseQueryResult<CommunityLayout> {
  const {sendRequest} = useCommunityClient();

  return useQuery({
    queryKey: ['layout', recordId],
    queryFn: () => sendRequest(api => api.getLayout(recordId)),
    // A cached copy could be used after its author changed or removed it.
    gcTime: 0,
    staleTime: Infinity,
  });
}
