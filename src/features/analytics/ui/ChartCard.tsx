import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/Card';

interface ChartCardProps {
  title: string;
  /** Says what the chart's numbers count. */
  caption: string;
  children: ReactNode;
}

export function ChartCard({
  title,
  caption,
  children,
}: ChartCardProps): ReactElement {
  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
