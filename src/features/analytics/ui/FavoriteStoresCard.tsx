import StoreIcon from 'lucide-react-native/icons/store';
import type {ReactElement} from 'react';

import {useStoreById} from '@/entities/store/model/layoutStore';
import {StoreThumbnail} from '@/entities/store/ui/StoreThumbnail';
import {formatCount} from '@/shared/lib/text';
import {IconTile} from '@/shared/ui/IconTile';

import type {RankedStore} from '../model/rankings';
import {ChartCard} from './ChartCard';
import {RankedBars} from './RankedBars';

const MAX_STORE_COUNT = 5;

export function FavoriteStoresCard({
  stores,
}: {
  stores: RankedStore[];
}): ReactElement {
  return (
    <ChartCard title="Favourite stores" caption="Trips to each store">
      <RankedBars
        bars={stores
          .slice(0, MAX_STORE_COUNT)
          .map(({storeId, name, count}) => ({
            name,
            leading: <StoreTile storeId={storeId} />,
            value: count,
            valueText: String(count),
            valueDescription: formatCount(count, 'trip'),
          }))}
      />
    </ChartCard>
  );
}

function StoreTile({storeId}: {storeId: string}): ReactElement {
  const store = useStoreById(storeId);
  return store ? (
    <StoreThumbnail store={store} size={36} />
  ) : (
    <IconTile icon={StoreIcon} />
  );
}
