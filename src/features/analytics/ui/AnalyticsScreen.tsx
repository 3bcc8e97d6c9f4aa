import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function AnalyticsScreen(): ReactElement {
  return (
    <Screen title="Analytics" leading="menu">
      {null}
    </Screen>
  );
}
