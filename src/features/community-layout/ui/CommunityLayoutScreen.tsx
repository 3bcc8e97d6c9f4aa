import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Flag from 'lucide-react-native/icons/flag';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type ReactElement} from 'react';

import {DownloadStatus} from '@/entities/community-layout/ui/DownloadStatus';
import {API_ERROR_MESSAGES} from '@/shared/api/ApiError';
import type {StackScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';

import {useCommunityLayoutScreen} from '../model/useCommunityLayoutScreen';
import {ImportFooter} from './ImportFooter';
import {LayoutPreview} from './LayoutPreview';
import {ModerationSheet} from './ModerationSheet';

const PROBLEMS = {
  removed: {
    icon: MapPinOff,
    title: 'Layout removed',
    message: API_ERROR_MESSAGES.notFound,
  },
  newerVersion: {
    icon: CircleArrowUp,
    title: 'Update Aisleway',
    message:
      'This layout was made with a newer version. Update the app to open it.',
  },
  invalid: {
    tone: 'danger',
    icon: TriangleAlert,
    title: 'This layout is damaged',
    message:
      "It can't be shown or imported. Nothing on your phone was changed.",
  },
} as const;

export function CommunityLayoutScreen({
  route,
  navigation,
}: StackScreenProps<'CommunityLayout'>): ReactElement {
  const {recordId} = route.params;
  const {layout, store, problem, error, canModerate, retryDownload} =
    useCommunityLayoutScreen(recordId);
  const [isModerating, setIsModerating] = useState(false);

  return (
    <Screen
      title="Community layout"
      actions={
        canModerate && (
          <IconButton
            variant="header"
            icon={Flag}
            label="Report or hide"
            onPress={() => setIsModerating(true)}
          />
        )
      }
      footer={store && <ImportFooter recordId={recordId} store={store} />}>
      {layout && store ? (
        <LayoutPreview layout={layout} store={store} />
      ) : (
        <ScreenScrollView>
          {problem ? (
            <EmptyState {...PROBLEMS[problem]}>
              <Button
                variant="secondary"
                label="Go back"
                onPress={navigation.goBack}
              />
            </EmptyState>
          ) : (
            <DownloadStatus error={error} onRetry={retryDownload} />
          )}
        </ScreenScrollView>
      )}
      {layout && isModerating && (
        <ModerationSheet
          layout={layout}
          onClose={() => setIsModerating(false)}
        />
      )}
    </Screen>
  );
}
