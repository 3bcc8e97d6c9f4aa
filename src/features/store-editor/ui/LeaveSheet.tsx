import type {ReactElement} from 'react';

import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {Sheet} from '@/shared/ui/Sheet';

interface LeaveSheetProps {
  onSave: () => void;
  onKeepDraft: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

export function LeaveSheet({
  onSave,
  onKeepDraft,
  onDiscard,
  onClose,
}: LeaveSheetProps): ReactElement {
  return (
    <Sheet title="Save your changes?" onClose={onClose}>
      <AppText color="secondaryText">
        Your list uses this map once it's saved. If you finish later, your
        changes wait for you in Stores.
      </AppText>
      <ButtonRow>
        <Button variant="danger" label="Discard" onPress={onDiscard} />
        <Button
          variant="secondary"
          label="Finish later"
          onPress={onKeepDraft}
        />
      </ButtonRow>
      <Button label="Save and leave" onPress={onSave} />
    </Sheet>
  );
}
