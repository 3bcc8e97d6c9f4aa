import type {DrawerContentComponentProps} from '@react-navigation/drawer';
import type {LucideIcon} from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Earth from 'lucide-react-native/icons/earth';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {usePlanSummary} from '@/entities/entitlement/model/usePlanSummary';
import type {DrawerRoutes} from '@/shared/navigation/routes';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {COMPACT_FONT_SCALE, radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {BrandMark} from '@/shared/ui/BrandMark';
import {Icon} from '@/shared/ui/Icon';
import {LinkRow} from '@/shared/ui/LinkRow';
import {Touchable} from '@/shared/ui/Touchable';

const MENU_ITEMS: {name: keyof DrawerRoutes; icon: LucideIcon}[] = [
  {name: 'List', icon: ListChecks},
  {name: 'Meals', icon: ChefHat},
  {name: 'Stores', icon: Store},
  {name: 'Community', icon: Earth},
  {name: 'History', icon: ReceiptText},
  {name: 'Analytics', icon: ChartColumn},
  {name: 'Settings', icon: Settings},
];

export function DrawerMenu({
  state,
  navigation,
}: DrawerContentComponentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const planSummary = usePlanSummary();

  function openPaywall(): void {
    navigation.closeDrawer();
    navigation.navigate('Paywall', {});
  }

  return (
    <View style={[styles.menu, {paddingBottom: insets.bottom}]}>
      <View style={[styles.brand, {paddingTop: insets.top + spacing.xxl}]}>
        <BrandMark size={52} />
        <View style={styles.brandText}>
          <AppText
            variant="display"
            color="onHeader"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            Aisleway
          </AppText>
          <AppText
            variant="label"
            color="onHeader"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            Your list, in walking order
          </AppText>
        </View>
      </View>
      <ScrollView contentContainerStyle={styles.rows}>
        {MENU_ITEMS.map(({name, icon}) => {
          const isCurrent = state.routes[state.index].name === name;
          return (
            <Touchable
              key={name}
              role="link"
              aria-label={name}
              accessibilityHint={isCurrent ? 'Current screen' : undefined}
              onPress={() => navigation.navigate(name)}
              style={[styles.row, isCurrent && styles.currentRow]}>
              <Icon
                icon={icon}
                size="lg"
                color={isCurrent ? 'accent' : 'secondaryText'}
              />
              <AppText variant="strong" color={isCurrent ? 'accent' : 'text'}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
      <View style={styles.plan}>
        <LinkRow
          icon={Sparkles}
          title={planSummary.title}
          subtitle={planSummary.subtitle}
          onPress={openPaywall}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  menu: {flex: 1, backgroundColor: colors.page},
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: colors.header,
  },
  brandText: {flex: 1},
  rows: {gap: spacing.sm, padding: spacing.lg},
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  currentRow: {borderColor: colors.accent, backgroundColor: colors.accentTint},
  plan: {padding: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border},
}));
