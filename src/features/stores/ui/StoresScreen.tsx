import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function StoresScreen(): ReactElement {
  return (
    <Screen title="Stores" leading="menu">
      {null}
    </Screen>
  );
}
