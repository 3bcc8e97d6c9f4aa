import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import {useMemo, useState, type ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';

import {describePosition} from '@/entities/world-map/model/towns';
import {useTileset} from '@/entities/world-map/model/useTileset';
import {formatCoordinates, type GeoPoint} from '@/shared/lib/geography';
import {FieldError} from '@/shared/ui/FieldError';
import {LinkRow} from '@/shared/ui/LinkRow';
import {ListCard} from '@/shared/ui/ListCard';
import {Section} from '@/shared/ui/Section';

import type {PublishFormValues} from '../model/publishFormSchema';
import {PositionSheet} from './PositionSheet';

interface PositionFieldProps {
  control: Control<PublishFormValues>;
  onChange: (position: GeoPoint) => void;
}

export function PositionField({
  control,
  onChange,
}: PositionFieldProps): ReactElement {
  const {field, fieldState} = useController({control, name: 'position'});
  const position: GeoPoint | undefined = field.value;
  const tileset = useTileset();
  const [isChoosing, setIsChoosing] = useState(false);
  const description = useMemo(
    () => position && tileset && describePosition(tileset, position),
    [position, tileset],
  );
  const rowProps = position
    ? {
        icon: MapPinCheck,
        title: description ?? 'Position set',
        subtitle: formatCoordinates(position),
      }
    : {
        icon: MapPin,
        title: 'Set position',
        subtitle: 'Use your location, a pin or coordinates',
      };

  return (
    <Section title="Position">
      <ListCard>
        <LinkRow {...rowProps} onPress={() => setIsChoosing(true)} />
      </ListCard>
      <FieldError message={fieldState.error?.message} />
      {isChoosing && (
        <PositionSheet
          position={position}
          onConfirm={confirmedPosition => {
            onChange(confirmedPosition);
            setIsChoosing(false);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}
