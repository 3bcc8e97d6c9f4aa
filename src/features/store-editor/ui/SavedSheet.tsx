import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Globe from 'lucide-react-native/icons/globe';
import Tags from 'lucide-react-native/icons/tags';
import type {ReactElement} from 'react';

import {StoreThumbnail} from '@/entities/store/ui/StoreThumbnail';
import {formatCount} from '@/shared/lib/text';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {LinkRow} from '@/shared/ui/LinkRow';
import {ListCard} from '@/shared/ui/ListCard';
import {Sheet} from '@/shared/ui/Sheet';

import {findUntaggedCategories} from '../model/categoryTags';
import type {StoreEditorModel} from '../model/useStoreEditorScreen';

export function SavedSheet({model}: {model: StoreEditorModel}): ReactElement {
  const {draft} = model.editor;
  const untaggedNames = findUntaggedCategories(draft).map(({name}) => name);

  return (
    <Sheet
      title="Store saved"
      subtitle={`${draft.name} · ${formatCount(draft.aisles.length, 'aisle')}`}
      leading={<StoreThumbnail store={draft} size={56} />}
      onClose={model.closeSheet}>
      {model.isTodayStore && (
        <Banner tone="success" message="Your list follows this store today" />
      )}
      <ListCard>
        {untaggedNames.length > 0 && (
          <LinkRow
            icon={Tags}
            title={`Tag ${formatCount(untaggedNames.length, 'more category', 'more categories')}`}
            subtitle={`No aisle yet for ${untaggedNames.join(', ')}`}
            onPress={() => {
              model.closeSheet();
              model.commands.tagCategories();
            }}
          />
        )}
        {!model.isTodayStore && (
          <LinkRow
            icon={CalendarCheck}
            title="Set for today"
            subtitle="Sort your list by this store's aisles"
            onPress={model.setForToday}
          />
        )}
        <LinkRow
          icon={Globe}
          title="Publish this layout"
          subtitle="Help others who shop here"
          onPress={model.saveAndPublish}
        />
      </ListCard>
      <Button label="Done" onPress={model.goBack} />
    </Sheet>
  );
}
