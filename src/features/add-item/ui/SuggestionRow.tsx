import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {CategoryTile} from '@/entities/category/ui/CategoryTile';
import {formatCount, removeAccents, joinLabelParts} from '@/shared/lib/text';
import {spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {IconTile} from '@/shared/ui/IconTile';
import {Touchable} from '@/shared/ui/Touchable';

import type {Suggestion} from '../model/useSuggestions';

interface SuggestionRowProps {
  suggestion: Suggestion;
  query: string;
  onPress: () => void;
}

/** Returns the range of `name` where a word starts with `query`, or an empty one. */
function findMatchRange(name: string, query: string): [number, number] {
  const [text, pattern] = [name, query].map(
    value => ` ${removeAccents(value).normalize().toLowerCase()}`,
  );
  const start = text.indexOf(pattern);
  return start < 0 ? [0, 0] : [start, start + query.length];
}

export function SuggestionRow({
  suggestion: {name, categoryId, boughtCount, locationName, isListed},
  query,
  onPress,
}: SuggestionRowProps): ReactElement {
  const [start, end] = findMatchRange(name, query);
  const subtitle =
    boughtCount > 0
      ? `Bought ${formatCount(boughtCount, 'time')} · ${locationName}`
      : locationName;

  return (
    <Touchable
      aria-label={joinLabelParts(
        isListed ? `Add more ${name}` : `Add ${name}`,
        subtitle,
        isListed && 'On list',
      )}
      onPress={onPress}
      style={styles.row}>
      <CategoryTile categoryId={categoryId} />
      <View style={styles.text}>
        <AppText>
          {name.slice(0, start)}
          <AppText variant="strong">{name.slice(start, end)}</AppText>
          {name.slice(end)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      </View>
      {isListed ? <Badge label="On list" /> : <IconTile icon={Plus} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  text: {flex: 1, paddingVertical: spacing.sm},
});
