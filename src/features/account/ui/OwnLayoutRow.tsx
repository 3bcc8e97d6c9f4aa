import dayjs from 'dayjs';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';

import type {OwnLayout} from '@/shared/api/types';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {Icon} from '@/shared/ui/Icon';
import {IconTile} from '@/shared/ui/IconTile';
import {LinkRow} from '@/shared/ui/LinkRow';
import {ListCard} from '@/shared/ui/ListCard';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/Sheet';

import {useAccountActions} from '../model/useAccountActions';
import {DeletionSheet} from './DeletionSheet';

export function OwnLayoutRow({layout}: {layout: OwnLayout}): ReactElement {
  const navigation = useStackNavigation();
  const {unpublishLayout} = useAccountActions();
  const [sheet, setSheet] = useState<'actions' | 'unpublish'>();
  const {recordId, storeName, areaName, publishedAt, isHidden} = layout;
  const status = isHidden
    ? 'Hidden by a moderator'
    : dayjs(publishedAt).format('D MMM YYYY');

  function closeSheet(): void {
    setSheet(undefined);
  }

  return (
    <>
      <ListRow
        title={storeName}
        subtitle={`${areaName} · ${status}`}
        leading={
          isHidden ? (
            <IconTile tone="danger" icon={EyeOff} />
          ) : (
            <IconTile icon={MapPin} />
          )
        }
        trailing={<Icon icon={EllipsisVertical} color="secondaryText" />}
        onPress={() => setSheet('actions')}
      />
      {sheet === 'actions' && (
        <Sheet title={storeName} subtitle={areaName} onClose={closeSheet}>
          <ListCard>
            {!isHidden && (
              <LinkRow
                icon={MapIcon}
                title="View"
                subtitle="As other shoppers see it"
                onPress={() => {
                  closeSheet();
                  navigation.navigate('CommunityLayout', {recordId});
                }}
              />
            )}
            <LinkRow
              icon={RefreshCw}
              title="Update"
              subtitle="Aisles, name, position or photo"
              onPress={() => {
                closeSheet();
                navigation.navigate('CommunityUpdate', {layout});
              }}
            />
            <ListRow
              title="Unpublish"
              leading={<IconTile tone="danger" icon={Trash} />}
              onPress={() => setSheet('unpublish')}
            />
          </ListCard>
        </Sheet>
      )}
      {sheet === 'unpublish' && (
        <DeletionSheet
          title={`Unpublish ${storeName}?`}
          message="It leaves the community map. Your own copy stays, and so do copies that others imported."
          confirmLabel="Unpublish"
          onDelete={() => unpublishLayout(layout)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
