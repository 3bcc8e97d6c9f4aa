import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii} from '@/shared/theme/tokens';

interface ListCardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a list card, for rows that a virtualized list renders. */
export function ListCardSegment({
  isFirst,
  isLast,
  children,
}: ListCardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

/** A card with a divider between each pair of children. */
export function ListCard({children}: {children: ReactNode}): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <ListCardSegment
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}>
          {row}
        </ListCardSegment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  last: {borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg},
}));
