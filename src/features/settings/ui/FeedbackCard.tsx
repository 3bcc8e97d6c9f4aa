import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';

import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {LinkRow} from '@/shared/ui/LinkRow';
import {ListCard} from '@/shared/ui/ListCard';
import {Sheet} from '@/shared/ui/Sheet';

import {useFeedback} from '../model/useFeedback';

export function FeedbackCard(): ReactElement {
  const feedback = useFeedback();

  return (
    <>
      <ListCard>
        <LinkRow
          icon={MessageSquareHeart}
          title="Send feedback"
          subtitle={`Ideas or problems with version ${feedback.appVersion}`}
          onPress={feedback.openMailDraft}
        />
      </ListCard>
      {feedback.isFallbackOpen && (
        <Sheet title="No mail app found" onClose={feedback.closeFallback}>
          <AppText color="secondaryText">
            Send your feedback with another app, or write to us at:
          </AppText>
          <AppText selectable variant="strong">
            {feedback.supportEmail}
          </AppText>
          <Button
            icon={Share2}
            label="Use another app"
            onPress={feedback.shareFeedback}
          />
        </Sheet>
      )}
    </>
  );
}
