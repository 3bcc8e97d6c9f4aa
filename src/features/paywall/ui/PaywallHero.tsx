import type {ReactElement} from 'react';
import {View} from 'react-native';

import {usePlan} from '@/entities/entitlement/model/usePlan';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {BrandMark} from '@/shared/ui/BrandMark';
import {Icon} from '@/shared/ui/Icon';

import type {FeatureSummary} from '../model/proFeatures';

const OFFER_TEXT = {
  title: 'Shop faster with Pro',
  description: 'Shorter walks, in every store.',
};

const SUBSCRIBER_TEXT = {
  title: 'You have Pro',
  description: 'Thank you for supporting Aisleway.',
};

export function PaywallHero({
  feature,
}: {
  feature?: FeatureSummary;
}): ReactElement {
  const styles = useStyles();
  const {isPro} = usePlan();
  const {title, description} =
    feature ?? (isPro ? SUBSCRIBER_TEXT : OFFER_TEXT);

  return (
    <View style={styles.hero}>
      {feature ? (
        <View style={styles.featureIcon}>
          <Icon icon={feature.icon} size="lg" color="header" />
        </View>
      ) : (
        <BrandMark size={56} />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="title" color="onHeader">
          {title}
        </AppText>
        <AppText variant="label" color="onHeader">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.header,
  },
  featureIcon: {
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.onHeader,
  },
  text: {flex: 1, gap: spacing.xs},
}));
