import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {getErrorKind, getErrorMessage} from '@/shared/api/ApiError';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {Sheet} from '@/shared/ui/Sheet';
import {useShowToast} from '@/shared/ui/Toast';

interface DeletionSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onDelete: () => Promise<void>;
  onClose: () => void;
}

/** Confirms a deletion on the server, and stays open until it has succeeded. */
export function DeletionSheet({
  title,
  message,
  confirmLabel,
  onDelete,
  onClose,
}: DeletionSheetProps): ReactElement {
  const showToast = useShowToast();
  const {mutate, error, isPending} = useMutation({
    mutationFn: onDelete,
    onSuccess: onClose,
    onError(failure) {
      // The session has ended, which unmounts this sheet and its banner.
      if (getErrorKind(failure) === 'unauthorized') {
        showToast({message: 'Nothing was deleted. Sign in and try again.'});
      }
    },
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="secondaryText">{message}</AppText>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onClose} />
        <Button
          variant="danger"
          label={confirmLabel}
          isLoading={isPending}
          onPress={mutate}
        />
      </ButtonRow>
    </Sheet>
  );
}
