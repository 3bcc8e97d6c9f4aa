import type {ReactElement} from 'react';

import type {DiscardGuard} from '@/shared/navigation/useDiscardGuard';

import {ConfirmSheet} from './ConfirmSheet';

interface DiscardSheetProps {
  guard: DiscardGuard;
  title: string;
  message: string;
}

/** The question that `guard` asks before its screen closes. */
export function DiscardSheet({
  guard,
  ...textProps
}: DiscardSheetProps): ReactElement | null {
  return guard.isConfirming ? (
    <ConfirmSheet
      {...textProps}
      isDestructive
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={guard.confirmDiscard}
      onClose={guard.cancelDiscard}
    />
  ) : null;
}
