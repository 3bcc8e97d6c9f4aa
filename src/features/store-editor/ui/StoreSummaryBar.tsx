import Globe from 'lucide-react-native/icons/globe';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatCount} from '@/shared/lib/text';
import {spacing} from '@/shared/theme/tokens';
import {Banner} from '@/shared/ui/Banner';
import {Chip} from '@/shared/ui/Chip';

import {describeProblem} from '../model/describeProblem';
import type {StoreEditorModel} from '../model/useStoreEditorScreen';
import {CaptionedTitle} from './CaptionedTitle';

/** The store's name and size, and what blocks saving it. */
export function StoreSummaryBar({
  model,
}: {
  model: StoreEditorModel;
}): ReactElement {
  const {problems, openSheet} = model;
  const {name, width, height, aisles} = model.editor.draft;

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <CaptionedTitle
          title={name || 'Unnamed store'}
          caption={`${formatCount(aisles.length, 'aisle')} · ${width} × ${height} squares`}
          editAction={{
            label: 'Store name and size',
            onPress: () => openSheet({name: 'details'}),
          }}
        />
        {aisles.length > 0 && (
          <Chip icon={Globe} label="Publish" onPress={model.saveAndPublish} />
        )}
      </View>
      {problems.length > 0 && (
        <Banner
          tone="danger"
          message={`Not saved. ${describeProblem(problems[0])}.`}
          action={
            problems.length > 1
              ? {
                  label: `${problems.length - 1} more`,
                  onPress: () => openSheet({name: 'problems'}),
                }
              : undefined
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: 6},
  row: {flexDirection: 'row', alignItems: 'center'},
});
