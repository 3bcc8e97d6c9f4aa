import Camera from 'lucide-react-native/icons/camera';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Store from 'lucide-react-native/icons/store';
import type {ReactElement, ReactNode} from 'react';

import {IconTile} from '@/shared/ui/IconTile';
import {ListCard} from '@/shared/ui/ListCard';
import {ListRow} from '@/shared/ui/ListRow';

const GUIDELINES = [
  {
    icon: Store,
    title: 'Map a real store',
    subtitle:
      'One that is open to the public, pinned where it stands. Never a home.',
  },
  {
    icon: PencilRuler,
    title: 'Make it your own work',
    subtitle: 'Draw what you saw there, and update it when aisles move.',
  },
  {
    icon: HeartHandshake,
    title: 'Keep it useful and kind',
    subtitle: 'No adverts, links, personal details or offensive words.',
  },
  {
    icon: Camera,
    title: 'Show only the storefront',
    subtitle: 'Use a photo you took, with no faces or number plates.',
  },
];

/** The community guidelines. `children` become further rows of the card. */
export function GuidelineList({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  return (
    <ListCard>
      {GUIDELINES.map(({icon, ...textProps}) => (
        <ListRow
          key={textProps.title}
          {...textProps}
          leading={<IconTile icon={icon} />}
        />
      ))}
      {children}
    </ListCard>
  );
}
