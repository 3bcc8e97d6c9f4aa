import {useState} from 'react';

import {useServices} from '@/shared/services/Services';
import {useShowToast} from '@/shared/ui/Toast';

const SUBJECT = 'Aisleway feedback';

interface FeedbackModel {
  appVersion: string;
  supportEmail: string;
  isFallbackOpen: boolean;
  openMailDraft(): void;
  shareFeedback(): void;
  closeFallback(): void;
}

export function useFeedback(): FeedbackModel {
  const {config, deviceInfo, links, sharing} = useServices();
  const showToast = useShowToast();
  const [isFallbackOpen, setIsFallbackOpen] = useState(false);
  const {supportEmail} = config;
  const appVersion = deviceInfo.getAppVersion();
  const body = `\n\nAisleway ${appVersion}, ${deviceInfo.getSystemDescription()}`;

  return {
    appVersion,
    supportEmail,
    isFallbackOpen,
    openMailDraft() {
      links
        .openMailDraft({to: supportEmail, subject: SUBJECT, body})
        .catch(() => setIsFallbackOpen(true));
    },
    shareFeedback() {
      setIsFallbackOpen(false);
      sharing
        .shareText({
          title: SUBJECT,
          message: `Feedback for ${supportEmail}${body}`,
        })
        .catch(() =>
          showToast({message: `Couldn't share. Write to ${supportEmail}.`}),
        );
    },
    closeFallback: () => setIsFallbackOpen(false),
  };
}
