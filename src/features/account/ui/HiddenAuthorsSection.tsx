import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactElement} from 'react';

import {useCommunityPreferencesStore} from '@/entities/settings/model/communityPreferencesStore';
import {Chip} from '@/shared/ui/Chip';
import {IconTile} from '@/shared/ui/IconTile';
import {ListCard} from '@/shared/ui/ListCard';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';

export function HiddenAuthorsSection(): ReactElement | null {
  const hiddenAuthors = useCommunityPreferencesStore(
    state => state.hiddenAuthors,
  );
  const unhideAuthor = useCommunityPreferencesStore(
    state => state.unhideAuthor,
  );

  if (hiddenAuthors.length === 0) {
    return null;
  }
  return (
    <Section title="Hidden authors" caption="On this phone">
      <ListCard>
        {hiddenAuthors.map(({authorId, storeName}) => (
          <ListRow
            key={authorId}
            title={`Author of ${storeName}`}
            leading={<IconTile icon={EyeOff} />}
            trailing={
              <Chip
                label="Unhide"
                aria-label={`Unhide the author of ${storeName}`}
                onPress={() => unhideAuthor(authorId)}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
