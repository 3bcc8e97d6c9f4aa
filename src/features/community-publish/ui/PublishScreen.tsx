import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import {useState, type ReactElement} from 'react';

import {useLayoutDownload} from '@/entities/community-layout/model/useLayoutDownload';
import {DownloadStatus} from '@/entities/community-layout/ui/DownloadStatus';
import {useStoreById} from '@/entities/store/model/layoutStore';
import type {Store} from '@/entities/store/model/Store';
import {getErrorKind} from '@/shared/api/ApiError';
import type {StackScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';

import {PublishForm} from './PublishForm';

export function PublishScreen({
  route,
  navigation,
}: StackScreenProps<'CommunityPublish'>): ReactElement {
  const store = useStoreById(route.params.storeId);
  // Read once, so that publishing does not replace the open form.
  const [recordId] = useState(store?.communityId);

  if (store?.kind !== 'custom') {
    return (
      <Screen title="Publish layout">
        <ScreenScrollView>
          <EmptyState
            icon={PencilRuler}
            title="Make it yours first"
            message="Only a store that you drew or edited can be published.">
            <Button label="Go back" onPress={navigation.goBack} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }
  return recordId ? (
    <RepublishForm store={store} recordId={recordId} />
  ) : (
    <PublishForm store={store} />
  );
}

interface RepublishFormProps {
  store: Store;
  recordId: string;
}

/** Fills the form from the published layout, or starts anew if that is gone. */
function RepublishForm({store, recordId}: RepublishFormProps): ReactElement {
  const {data: published, error, refetch} = useLayoutDownload(recordId);
  const [isNew, setIsNew] = useState(false);

  if (isNew || getErrorKind(error) === 'notFound') {
    return <PublishForm store={store} />;
  }
  if (published) {
    return (
      <PublishForm
        store={store}
        published={published}
        onPublishAsNew={() => setIsNew(true)}
      />
    );
  }
  return (
    <Screen title="Update layout">
      <ScreenScrollView>
        <DownloadStatus error={error} onRetry={refetch} />
      </ScreenScrollView>
    </Screen>
  );
}
