import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {Switch} from 'react-native';

import {useTheme} from '@/shared/theme/ThemeProvider';

import {IconTile} from './IconTile';
import {ListRow} from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={icon && <IconTile icon={icon} />}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          trackColor={{false: colors.outline, true: colors.accent}}
          thumbColor={colors.onHeader}
        />
      }
    />
  );
}
