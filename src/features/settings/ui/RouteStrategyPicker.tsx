import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {STRATEGY_LABELS} from '@/entities/route/model/strategyLabels';
import type {RouteStrategy} from '@/entities/settings/model/Settings';
import {joinLabelParts} from '@/shared/lib/text';
import {spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {Icon} from '@/shared/ui/Icon';
import {ListCard} from '@/shared/ui/ListCard';
import {SelectionMark} from '@/shared/ui/SelectionMark';
import {Touchable} from '@/shared/ui/Touchable';

import {useRouteComparison} from '../model/useRouteComparison';
import type {SettingField} from '../model/useSettingsScreen';
import {RoutePreview} from './RoutePreview';

const DESCRIPTIONS: Record<RouteStrategy, string> = {
  aisleOrder: 'Nearest the entrance first',
  shortest: 'The least walking',
  coldLast: 'Chilled and frozen at the end',
};

export function RouteStrategyPicker({
  value,
  isLocked,
  onChange,
}: SettingField<RouteStrategy>): ReactElement | null {
  const comparison = useRouteComparison();
  if (!comparison) {
    return null;
  }

  return (
    <>
      <AppText variant="caption" color="secondaryText" style={styles.caption}>
        {comparison.caption}
      </AppText>
      <View role="radiogroup" aria-label="Route strategy">
        <ListCard>
          {comparison.options.map(({strategy, path, difference}) => (
            <Touchable
              key={strategy}
              role="radio"

              aria-checked={strategy === value}
              aria-label={joinLabelParts(
                STRATEGY_LABELS[strategy],
                DESCRIPTIONS[strategy],
                difference?.label,
                isLocked(strategy) && 'Needs Aisleway Pro',
              )}
              onPress={() => onChange(strategy)}
              style={styles.option}>
              <RoutePreview store={comparison.store} path={path} />
              <View style={styles.text}>
                <AppText variant="strong">{STRATEGY_LABELS[strategy]}</AppText>
                <AppText variant="caption" color="secondaryText">
                  {DESCRIPTIONS[strategy]}
                </AppText>
                {difference && (
                  <View style={styles.difference}>
                    <Badge
                      label={difference.label}
                      tone={difference.isShorter ? 'accent' : 'neutral'}
                    />
                  </View>
                )}
              </View>
              {isLocked(strategy) ? (
                <Icon icon={Lock} size="lg" color="secondaryText" />
              ) : (
                <SelectionMark kind="radio" isSelected={strategy === value} />
              )}
            </Touchable>
          ))}
        </ListCard>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: {flex: 1},
  difference: {alignItems: 'flex-start', marginTop: spacing.sm},
  caption: {paddingHorizontal: spacing.xs},
});
