import Check from 'lucide-react-native/icons/check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type {ReactElement} from 'react';

import {useLocalCopy} from '@/entities/community-layout/model/useLocalCopy';
import type {LayoutPin} from '@/shared/api/types';
import {formatDistance} from '@/shared/lib/geography';
import {LinkRow} from '@/shared/ui/LinkRow';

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
  const details = [
    distanceMeters !== undefined && formatDistance(distanceMeters),
    pin.areaName,
    localCopy && 'In My stores',
  ];

  return (
    <LinkRow
      icon={localCopy ? Check : ShoppingBasket}
      title={pin.storeName}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => onPress(pin)}
    />
  );
}
