import Copy from 'lucide-react-native/icons/copy';
import DoorOpen from 'lucide-react-native/icons/door-open';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {getCategory} from '@/entities/category/model/Category';
import {spacing} from '@/shared/theme/tokens';
import {IconButton} from '@/shared/ui/IconButton';
import {IconTile} from '@/shared/ui/IconTile';

import {formatPosition, type StoreElement} from '../model/storeElements';
import type {StoreEditorModel} from '../model/useStoreEditorScreen';
import {AisleColorButton} from './AisleColorButton';
import {CaptionedTitle} from './CaptionedTitle';
import {NudgeControls} from './NudgeControls';

interface SelectionControlsProps {
  selection: StoreElement;
  model: StoreEditorModel;
}

export function SelectionControls({
  selection,
  model,
}: SelectionControlsProps): ReactElement {
  const {editor, commands, openSheet} = model;
  const {aisle} = selection;

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        {aisle ? (
          <>
            <AisleColorButton
              color={aisle.color}
              onPress={() => openSheet({name: 'color'})}
            />
            <CaptionedTitle
              title={aisle.name}
              caption={
                aisle.categoryIds.map(id => getCategory(id).name).join(', ') ||
                'No categories'
              }
              editAction={{
                label: 'Edit aisle',
                onPress: () => openSheet({name: 'aisle'}),
              }}
            />
            <IconButton
              icon={Copy}
              label="Duplicate aisle"
              onPress={() => commands.duplicateAisle(aisle)}
            />
            <IconButton
              icon={Trash}
              label="Delete aisle"
              onPress={() => commands.deleteAisle(aisle)}
            />
          </>
        ) : (
          <>
            <IconTile
              icon={selection.id === 'entrance' ? DoorOpen : ShoppingCart}
            />
            <CaptionedTitle
              title={selection.name}
              caption={formatPosition(selection)}
            />
          </>
        )}
        <IconButton
          icon={X}
          label="Deselect"
          onPress={() => editor.selectElement(undefined)}
        />
      </View>
      <NudgeControls
        isResizable={aisle !== undefined}
        onNudge={(mode, offset) =>
          commands.nudgeElement(selection, mode, offset)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: 6, paddingHorizontal: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center'},
});
