import type {ComponentProps, ReactElement} from 'react';

import {AppText} from '@/shared/ui/AppText';

/** Text of the exported image, which the sender's font scale must not affect. */
export function ImageText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText allowFontScaling={false} {...props} />;
}
