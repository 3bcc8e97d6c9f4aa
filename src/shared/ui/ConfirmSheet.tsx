import type {ReactElement} from 'react';

import {AppText} from './AppText';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="secondaryText">{message}</AppText>
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel} onPress={onClose} />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
