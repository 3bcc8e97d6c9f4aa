import ListChecks from 'lucide-react-native/icons/list-checks';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {StackScreenProps} from '@/shared/navigation/routes';
import {spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {DiscardSheet} from '@/shared/ui/DiscardSheet';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';

import {useTextImportScreen} from '../model/useTextImportScreen';

const EXAMPLE_TEXT =
  'Type or paste, for example:\n\n2 onions\neggs\n1½ cups rice\nmilk, butter, bread';

/** The height of the padding, the label and the hint around the input. */
const RESERVED_HEIGHT = 120;

export function TextImportScreen({
  route,
}: StackScreenProps<'TextImport'>): ReactElement {
  const {control, discardGuard, openReview} = useTextImportScreen(route.params);
  // The input fills the space above the keyboard, so its caret stays in view.
  const [bodyHeight, setBodyHeight] = useState(0);
  const inputHeight = Math.max(bodyHeight - RESERVED_HEIGHT, 0);

  return (
    <Screen
      title="Import text"
      footer={
        <Button icon={ListChecks} label="Review items" onPress={openReview} />
      }>
      <View
        style={styles.body}
        onLayout={event => setBodyHeight(event.nativeEvent.layout.height)}>
        <ScreenScrollView>
          <FormTextField
            control={control}
            name="text"
            label="Your list or recipe"
            placeholder={EXAMPLE_TEXT}
            multiline
            autoFocus
            autoCapitalize="none"
            style={{height: inputHeight}}
          />
          <AppText variant="caption" color="secondaryText" style={styles.hint}>
            One item per line. Paste a whole note or recipe: bullets, headings
            and prices are sorted out for you.
          </AppText>
        </ScreenScrollView>
      </View>
      <DiscardSheet
        guard={discardGuard}
        title="Discard this text?"
        message="Nothing from it is on your list yet."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1},
  hint: {paddingHorizontal: spacing.xs},
});
