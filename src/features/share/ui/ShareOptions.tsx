import type {LucideIcon} from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {joinLabelParts} from '@/shared/lib/text';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {COMPACT_FONT_SCALE, radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';

import type {ShareScreenModel} from '../model/useShareScreen';

export function ShareOptions({model}: {model: ShareScreenModel}): ReactElement {
  const styles = useStyles();
  const {reminderDescription, hasProExport, pendingFormat, shareList} = model;
  const isExporting = pendingFormat !== undefined;

  return (
    <View style={styles.options}>
      <ShareOption
        icon={reminderDescription ? BellRing : Bell}
        label="Reminders"
        caption={reminderDescription ? 'On' : 'Off'}
        isDisabled={isExporting}
        onPress={model.openReminderSheet}
      />
      <ShareOption
        icon={MessageSquareText}
        label="Text"
        caption="By aisle"
        isDisabled={isExporting}
        isLoading={pendingFormat === 'text'}
        onPress={() => shareList('text')}
      />
      <ShareOption
        icon={Image}
        label="Image"
        caption={hasProExport ? 'Full size' : `${model.imagePixelWidth} px`}
        isDisabled={isExporting || !model.imageLayout.columns}
        isLoading={pendingFormat === 'image'}
        onPress={() => shareList('image')}
      />
      <ShareOption
        icon={hasProExport ? FileText : Lock}
        label="PDF"
        caption={hasProExport ? 'To print' : 'With Pro'}
        isDisabled={isExporting}
        isLoading={pendingFormat === 'PDF'}
        onPress={() => shareList('PDF')}
      />
    </View>
  );
}

interface ShareOptionProps {
  icon: LucideIcon;
  label: string;
  caption: string;
  isDisabled: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

function ShareOption({
  icon,
  label,
  caption,
  isDisabled,
  isLoading,
  onPress,
}: ShareOptionProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();

  return (
    <Touchable
      aria-label={joinLabelParts(label, caption)}
      aria-busy={isLoading}

      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.option}>
      <View style={styles.tile}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon icon={icon} size="lg" color="accent" />
        )}
      </View>
      <AppText
        variant="label"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
      <AppText
        variant="caption"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: {flexDirection: 'row', justifyContent: 'space-around'},
  option: {minWidth: 64, alignItems: 'center'},
  tile: {
    width: 64,
    height: 54,
    marginBottom: spacing.xs,
    borderRadius: radii.lg,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
}));
