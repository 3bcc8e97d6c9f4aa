import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactElement} from 'react';

import {useContentPadding} from './Screen';

/** The padded, virtualized body of a `Screen` whose content has no bound. */
export function ScreenList<Row>(props: FlashListProps<Row>): ReactElement {
  const contentPadding = useContentPadding();

  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={contentPadding}
      {...props}
    />
  );
}
