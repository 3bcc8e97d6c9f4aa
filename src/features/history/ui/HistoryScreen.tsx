import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function HistoryScreen(): ReactElement {
  return (
    <Screen title="History" leading="menu">
      {null}
    </Screen>
  );
}
