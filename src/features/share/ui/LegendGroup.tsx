import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatItemSubtitle} from '@/entities/item/model/describeItem';
import type {Item} from '@/entities/item/model/Item';
import {AisleBadge} from '@/entities/store/ui/AisleBadge';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {fonts, spacing} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';

import type {SharedGroup} from '../model/SharedList';
import {ImageText} from './ImageText';

interface LegendGroupProps {
  group: SharedGroup;
  hasHeading: boolean;
}

export function LegendGroup({
  group: {name, stop, items},
  hasHeading,
}: LegendGroupProps): ReactElement {
  const {colors} = useTheme();

  return (
    <View style={styles.group}>
      {hasHeading && (
        <View style={styles.row}>
          <AisleBadge
            color={stop?.color ?? colors.border}
            label={String(stop?.number ?? '?')}
          />
          <ImageText variant="strong" style={styles.text}>
            {name}
          </ImageText>
        </View>
      )}
      {items.map(item => (
        <LegendItem key={item.id} item={item} />
      ))}
    </View>
  );
}

function LegendItem({item}: {item: Item}): ReactElement {
  const subtitle = formatItemSubtitle(item);
  const color = item.checked ? 'secondaryText' : 'text';

  return (
    <View style={styles.row}>
      <View style={styles.checkbox}>
        <Icon
          icon={item.checked ? SquareCheck : Square}
          size="sm"
          color="secondaryText"
        />
      </View>
      <View style={styles.text}>
        {/* Separate texts, so that a right-to-left name does not reorder the quantity. */}
        <View style={styles.nameLine}>
          <ImageText
            variant="label"
            color={color}
            style={[styles.name, item.checked && styles.struckThrough]}>
            {item.name}
          </ImageText>
          {!!item.quantity && (
            <ImageText variant="label" color={color} style={styles.quantity}>
              {item.quantity}
            </ImageText>
          )}
        </View>
        {!!subtitle && (
          <ImageText variant="caption" color="secondaryText">
            {subtitle}
          </ImageText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.xs},
  row: {flexDirection: 'row', gap: spacing.sm},
  checkbox: {width: 24, alignItems: 'center', paddingTop: 2},
  text: {flex: 1},
  nameLine: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  name: {flexShrink: 1, fontFamily: fonts.regular},
  quantity: {flexShrink: 1, fontFamily: fonts.bold},
  struckThrough: {textDecorationLine: 'line-through'},
});
