import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function MealsScreen(): ReactElement {
  return (
    <Screen title="Meals" leading="menu">
      {null}
    </Screen>
  );
}
