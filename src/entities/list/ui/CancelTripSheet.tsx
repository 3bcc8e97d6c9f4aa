import type {ReactElement} from 'react';

import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';

interface CancelTripSheetProps {
  onConfirm: () => void;
  onClose: () => void;
}

export function CancelTripSheet(props: CancelTripSheetProps): ReactElement {
  return (
    <ConfirmSheet
      isDestructive
      title="Cancel this trip?"
      message="Every item stays on your list, unchecked. The trip is not saved to History."
      cancelLabel="Keep trip"
      confirmLabel="Yes, cancel"
      {...props}
    />
  );
}
