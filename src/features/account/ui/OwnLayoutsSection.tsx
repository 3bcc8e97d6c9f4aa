import Globe from 'lucide-react-native/icons/globe';
import type {ReactElement} from 'react';

import {getErrorMessage} from '@/shared/api/ApiError';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {Banner} from '@/shared/ui/Banner';
import {LinkRow} from '@/shared/ui/LinkRow';
import {ListCard} from '@/shared/ui/ListCard';
import {LoadingState} from '@/shared/ui/LoadingState';
import {Section} from '@/shared/ui/Section';

import {useOwnLayouts} from '../model/useOwnLayouts';
import {OwnLayoutRow} from './OwnLayoutRow';

export function OwnLayoutsSection({
  authorId,
}: {
  authorId: string;
}): ReactElement {
  const navigation = useStackNavigation();
  const {data: layouts, error, isPending, refetch} = useOwnLayouts(authorId);

  return (
    <Section title="My layouts">
      {isPending && <LoadingState message="Loading your layouts…" />}
      {error && (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          action={{label: 'Retry', onPress: refetch}}
        />
      )}
      <ListCard>
        {layouts?.map(layout => (
          <OwnLayoutRow key={layout.recordId} layout={layout} />
        ))}
        {layouts?.length === 0 && (
          <LinkRow
            icon={Globe}
            title="Nothing published yet"
            subtitle="Open one of your stores and choose Publish"
            onPress={() => navigation.popTo('Home', {screen: 'Stores'})}
          />
        )}
      </ListCard>
    </Section>
  );
}
