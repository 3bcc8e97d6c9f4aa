import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import {getCategory} from '@/entities/category/model/Category';
import type {NewItem} from '@/entities/item/model/Item';
import {STAPLE_WINDOW_TRIP_COUNT} from '@/entities/trip/model/findStaples';
import {spacing} from '@/shared/theme/tokens';
import {Chip} from '@/shared/ui/Chip';
import {Section} from '@/shared/ui/Section';

interface StaplesStripProps {
  staples: NewItem[];
  onAdd: (staple: NewItem) => void;
}

export function StaplesStrip({
  staples,
  onAdd,
}: StaplesStripProps): ReactElement {
  return (
    <Section
      title="Staples"
      caption={`from your last ${STAPLE_WINDOW_TRIP_COUNT} trips`}>
      <FlatList
        horizontal
        data={staples}
        keyExtractor={staple => staple.name}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
        renderItem={({item: staple}) => (
          <Chip
            aria-label={`Add staple ${staple.name}`}
            label={staple.name}
            emoji={getCategory(staple.categoryId).emoji}
            trailingIcon={Plus}
            onPress={() => onAdd(staple)}
          />
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  // The strip scrolls under the screen's padding, to its edges.
  strip: {marginHorizontal: -spacing.lg},
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
