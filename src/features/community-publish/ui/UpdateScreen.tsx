import type {ReactElement} from 'react';

import {useLocalCopy} from '@/entities/community-layout/model/useLocalCopy';
import type {StackScreenProps} from '@/shared/navigation/routes';

import {PublishForm} from './PublishForm';

export function UpdateScreen({
  route,
}: StackScreenProps<'CommunityUpdate'>): ReactElement {
  const {layout} = route.params;
  const localCopy = useLocalCopy(layout.recordId);

  // An imported copy may be older than the published layout.
  return (
    <PublishForm
      published={layout}
      store={localCopy?.kind === 'custom' ? localCopy : undefined}
    />
  );
}
