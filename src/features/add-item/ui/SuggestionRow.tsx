import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {CategoryTile} from '@/entities/category/ui/CategoryTile';
import {foldCase, formatCount, removeAccents} from '@/shared/lib/text';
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

function getMatchedPrefix(name: string, query: string): string {
  const prefix = name.slice(0, query.length);
  const isMatch =
    removeAccents(foldCase(prefix)) === removeAccents(foldCase(query));
  return isMatch ? prefix : '';
}

export function SuggestionRow({
  suggestion: {name, categoryId, boughtCount, locationName, isListed},
  query,
  onPress,
}: SuggestionRowProps): ReactElement {
  const prefix = getMatchedPrefix(name, query);
  const subtitle =
    boughtCount > 0
      ? `Bought ${formatCount(boughtCount, 'time')} · ${locationName}`
      : locationName;

  return (
    <Touchable
      aria-label={isListed ? `Add more ${name}` : `Add ${name}`}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={styles.row}>
      <CategoryTile categoryId={categoryId} />
      <View style={styles.text}>
        <AppText>
          <AppText variant="strong">{prefix}</AppText>
          {name.slice(prefix.length)}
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
