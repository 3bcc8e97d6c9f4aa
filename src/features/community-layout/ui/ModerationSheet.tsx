import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';

import {useCommunityPreferencesStoreApi} from '@/entities/settings/model/communityPreferencesStore';
import type {LayoutPin} from '@/shared/api/types';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {LinkRow} from '@/shared/ui/LinkRow';
import {ListCard} from '@/shared/ui/ListCard';
import {Sheet} from '@/shared/ui/Sheet';
import {useShowToast} from '@/shared/ui/Toast';

interface ModerationSheetProps {
  layout: LayoutPin;
  onClose: () => void;
}

export function ModerationSheet({
  layout,
  onClose,
}: ModerationSheetProps): ReactElement {
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const {hideAuthor, unhideAuthor} =
    useCommunityPreferencesStoreApi().getState();
  const {recordId, authorId, storeName} = layout;

  return (
    <Sheet title="Something wrong?" onClose={onClose}>
      <ListCard>
        <LinkRow
          icon={Flag}
          title="Report layout"
          subtitle="Ask a moderator to look at it"
          onPress={() => {
            onClose();
            navigation.navigate('CommunityReport', {recordId, storeName});
          }}
        />
        <LinkRow
          icon={EyeOff}
          title="Hide author"
          subtitle="Take all their layouts off your map"
          onPress={() => {
            hideAuthor({authorId, storeName});
            showToast({
              message: 'Author hidden',
              action: {label: 'Undo', onPress: () => unhideAuthor(authorId)},
            });
            navigation.goBack();
          }}
        />
      </ListCard>
    </Sheet>
  );
}
