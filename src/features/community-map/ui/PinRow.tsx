import Check from 'lucide-react-native/icons/check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type {ReactElement} from 'react';

import {useLocalCopy} from '@/entities/community-layout/model/useLocalCopy';
import type {LayoutPin} from '@/shared/api/types';
import {formatDistance} from '@/shared/lib/geography';
import {joinLabelParts} from '@/shared/lib/text';
import {Badge} from '@/shared/ui/Badge';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';

interface PinRowProps {
  pin: LayoutPin;
  distanceMeters?: number;
  onPress: (pin: LayoutPin) => void;
}

export function PinRow({
  pin,
  distanceMeters,
  onPress,
}: PinRowProps): ReactElement {
  const localCopy = useLocalCopy(pin.recordId);
  const subtitle = localCopy ? `${pin.areaName} · In My stores` : pin.areaName;
  const distance =
    distanceMeters === undefined ? undefined : formatDistance(distanceMeters);

  return (
    <ListRow
      title={pin.storeName}
      subtitle={subtitle}
      aria-label={joinLabelParts(
        pin.storeName,
        subtitle,
        distance && `${distance} away`,
      )}
      leading={<IconTile icon={localCopy ? Check : ShoppingBasket} />}
      trailing={distance !== undefined && <Badge label={distance} />}
      onPress={() => onPress(pin)}
    />
  );
}
