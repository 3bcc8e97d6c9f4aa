import Archive from 'lucide-react-native/icons/archive';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {FREE_PLAN} from '@/entities/entitlement/model/plans';
import {formatCount} from '@/shared/lib/text';
import {spacing} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';

interface OlderTripsCardProps {
  tripCount: number;
  onUnlock: () => void;
}

export function OlderTripsCard({
  tripCount,
  onUnlock,
}: OlderTripsCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <EmptyState
        icon={Archive}
        title={`${formatCount(tripCount, 'older trip')} kept`}
        message={`The free plan shows the last ${FREE_PLAN.historyDays} days. Older trips stay on this phone, and Pro shows them all.`}>
        <Button icon={Sparkles} label="See full history" onPress={onUnlock} />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({card: {marginTop: spacing.lg, padding: 0}});
