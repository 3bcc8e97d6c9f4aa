import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function CommunityMapScreen(): ReactElement {
  return (
    <Screen title="Community" leading="menu">
      {null}
    </Screen>
  );
}
