import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type {ReactElement} from 'react';

import {useEditorDraftStore} from '@/entities/store/model/editorDraftStore';
import {Banner} from '@/shared/ui/Banner';

/** Subscribes by itself, so that an edit does not render the screen behind the editor. */
export function DraftBanner({
  onResume,
}: {
  onResume: (storeId: string) => void;
}): ReactElement | null {
  const draft = useEditorDraftStore(state => state.draft);
  if (!draft) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={FilePenLine}
      message={`${draft.name || 'Your new store'} has unsaved changes`}
      action={{label: 'Continue', onPress: () => onResume(draft.id)}}
    />
  );
}
