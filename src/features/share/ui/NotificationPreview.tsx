import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ReminderContent} from '@/shared/services/Reminders';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {BrandMark} from '@/shared/ui/BrandMark';

export function NotificationPreview({
  title,
  body,
}: ReminderContent): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.notification}>
      <View aria-hidden style={styles.appIcon}>
        <BrandMark size={24} />
      </View>
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={3}>
          {body}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notification: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.inset,
  },
  appIcon: {padding: 6, borderRadius: radii.md, backgroundColor: colors.header},
  text: {flex: 1},
}));
