import Palette from 'lucide-react-native/icons/palette';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import {useState, type ReactElement} from 'react';

import {AISLE_PALETTE} from '@/entities/store/model/aislePalette';
import type {Aisle} from '@/entities/store/model/Store';
import {AisleBadge} from '@/entities/store/ui/AisleBadge';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {ColorSwatchGrid} from '@/shared/ui/ColorSwatchGrid';
import {ColorWheel} from '@/shared/ui/ColorWheel';
import {Sheet} from '@/shared/ui/Sheet';

import {getColorName} from '../model/getColorName';

interface AisleColorSheetProps {
  aisle: Aisle;
  onChange: (color: string) => void;
  onClose: () => void;
}

export function AisleColorSheet({
  aisle: {name, color},
  onChange,
  onClose,
}: AisleColorSheetProps): ReactElement {
  const [isWheelShown, setIsWheelShown] = useState(false);

  return (
    <Sheet
      isFrosted
      title="Aisle colour"
      subtitle={`${name} is ${getColorName(color)}`}
      leading={<AisleBadge size="large" color={color} />}
      hasDraggableContent
      onClose={onClose}>
      {isWheelShown ? (
        <ColorWheel color={color} onChange={onChange} />
      ) : (
        <ColorSwatchGrid
          swatches={AISLE_PALETTE}
          selectedColor={color}
          onSelect={onChange}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={isWheelShown ? SwatchBook : Palette}
          label={isWheelShown ? 'Palette' : 'Custom'}
          onPress={() => setIsWheelShown(!isWheelShown)}
        />
        <Button label="Done" onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
