import {useMemo} from 'react';

import {useSessionStore} from '@/entities/account/model/sessionStore';
import {decodeLayout} from '@/entities/community-layout/model/layoutJson';
import {useLayoutDownload} from '@/entities/community-layout/model/useLayoutDownload';
import type {Store} from '@/entities/store/model/Store';
import {getErrorKind} from '@/shared/api/ApiError';
import type {CommunityLayout} from '@/shared/api/types';

/** A reason that a layout cannot be shown, which no retry would change. */
export type LayoutProblem = 'removed' | 'invalid' | 'newerVersion';

interface CommunityLayoutModel {
  layout?: CommunityLayout;
  store?: Store;
  problem?: LayoutProblem;
  error: Error | null;
  canModerate: boolean;
  retryDownload(): void;
}

export function useCommunityLayoutScreen(
  recordId: string,
): CommunityLayoutModel {
  const {data: layout, error, refetch} = useLayoutDownload(recordId);
  const ownAuthorId = useSessionStore(state => state.session?.authorId);
  const decoded = useMemo(() => layout && decodeLayout(layout), [layout]);
  const model = {
    layout,
    error,
    canModerate: layout !== undefined && layout.authorId !== ownAuthorId,
    retryDownload: () => refetch(),
  };

  if (decoded?.status === 'decoded') {
    return {...model, store: decoded.store};
  }
  const isRemoved = error !== null && getErrorKind(error) === 'notFound';
  return {...model, problem: isRemoved ? 'removed' : decoded?.status};
}
