import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';

import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A list row that opens another screen or sheet. */
export function LinkRow({
  icon,
  onPress,
  ...textProps
}: LinkRowProps): ReactElement {
  return (
    <ListRow
      {...textProps}
      leading={<IconTile icon={icon} />}
      trailing={<Icon icon={ChevronRight} color="secondaryText" />}
      onPress={() => onPress()}
    />
  );
}
