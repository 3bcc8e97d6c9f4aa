import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';

import {formatStoreSubtitle} from '@/entities/store/model/describeStore';
import type {Store} from '@/entities/store/model/Store';
import {StoreNameSheet} from '@/entities/store/ui/StoreNameSheet';
import {StoreThumbnail} from '@/entities/store/ui/StoreThumbnail';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {IconTile} from '@/shared/ui/IconTile';
import {ListCard} from '@/shared/ui/ListCard';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/Sheet';

import type {StoreActions} from '../model/useStoreActions';

export function StoreActionSheets({
  actions,
}: {
  actions: StoreActions;
}): ReactElement | null {
  const {sheet, closeSheet} = actions;

  switch (sheet?.name) {
    case 'actions':
      return <StoreMenuSheet store={sheet.store} actions={actions} />;
    case 'rename':
      return (
        <StoreNameSheet
          title="Rename store"
          name={sheet.store.name}
          submitLabel="Save name"
          onSubmit={name => {
            closeSheet();
            actions.renameStore(sheet.store, name);
          }}
          onClose={closeSheet}
        />
      );
    case 'confirmDelete':
      return (
        <ConfirmSheet
          isDestructive
          title={`Delete ${sheet.store.name}?`}
          message={[...sheet.warnings, 'Past trips stay in History.'].join(' ')}
          confirmLabel="Delete store"
          onConfirm={() => {
            closeSheet();
            actions.deleteStore(sheet.store);
          }}
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
}

function StoreMenuSheet({
  store,
  actions,
}: {
  store: Store;
  actions: StoreActions;
}): ReactElement {
  const isOwn = store.kind !== 'builtin';
  const menuItems = [
    {
      title: 'Set for today',
      icon: <IconTile icon={CalendarCheck} />,
      isShown: store.id !== actions.todayStoreId,
      onSelect: actions.setForToday,
    },
    {
      title: 'Edit map',
      icon: <IconTile icon={PencilRuler} />,
      isShown: isOwn,
      onSelect: actions.editStore,
    },
    {
      title: 'Rename',
      icon: <IconTile icon={TextCursorInput} />,
      isShown: isOwn,
      onSelect: () => actions.openSheet({name: 'rename', store}),
    },
    {
      title: 'Duplicate',
      subtitle: 'Make a copy that you can rearrange',
      icon: <IconTile icon={Copy} />,
      isShown: true,
      onSelect: actions.duplicateAndEdit,
    },
    {
      title: 'Publish',
      subtitle: 'Share this layout on the community map',
      icon: <IconTile icon={Globe} />,
      isShown: store.kind === 'custom',
      onSelect: actions.publishStore,
    },
    {
      title: 'Delete',
      icon: <IconTile icon={Trash} tone="danger" />,
      isShown: isOwn,
      onSelect: actions.requestDelete,
    },
  ].filter(item => item.isShown);

  return (
    <Sheet
      title={store.name}
      subtitle={formatStoreSubtitle(store)}
      leading={<StoreThumbnail store={store} size={56} />}
      onClose={actions.closeSheet}>
      <ListCard>
        {menuItems.map(({title, subtitle, icon, onSelect}) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={icon}
            onPress={() => {
              actions.closeSheet();
              onSelect(store);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
