import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/Card';

interface PolicyCardProps {
  title: string;
  text: string;
}

export function PolicyCard({title, text}: PolicyCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      <AppText selectable color="secondaryText">
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: spacing.xs}});
