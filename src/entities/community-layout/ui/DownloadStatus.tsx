import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';

import {getErrorMessage} from '@/shared/api/ApiError';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {LoadingState} from '@/shared/ui/LoadingState';

interface DownloadStatusProps {
  error: Error | null;
  onRetry: () => void;
}

/** Stands in for a layout that is still loading, or has failed to. */
export function DownloadStatus({
  error,
  onRetry,
}: DownloadStatusProps): ReactElement {
  if (!error) {
    return <LoadingState message="Loading the layout…" />;
  }
  return (
    <EmptyState
      tone="danger"
      icon={CloudOff}
      title="Couldn't load this layout"
      message={getErrorMessage(error)}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
