import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Flame from 'lucide-react-native/icons/flame';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import StoreIcon from 'lucide-react-native/icons/store';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';

import {ChartCard} from './ChartCard';

const PRO_FEATURES = [
  {icon: Flame, label: 'Your weekly shopping streak'},
  {icon: StoreIcon, label: 'Favourite stores'},
  {icon: ReceiptText, label: 'Spend frequency and totals'},
  {icon: ChartPie, label: 'Category mix and trip duration'},
  {icon: CalendarRange, label: '30 days, 12 months or all time'},
];

export function LockedDashboardCard({
  onUnlock,
}: {
  onUnlock: () => void;
}): ReactElement {
  return (
    <ChartCard
      title="What Pro adds"
      caption="Worked out on this phone, from all your trips">
      {PRO_FEATURES.map(({icon, label}) => (
        <View key={label} style={styles.feature}>
          <Icon icon={icon} color="accent" />
          <AppText style={styles.label}>{label}</AppText>
        </View>
      ))}
      <Button
        icon={Sparkles}
        label="Unlock full analytics"
        onPress={onUnlock}
        style={styles.button}
      />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  feature: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
  button: {marginTop: spacing.xs},
});
