import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';

import {useServices} from '@/shared/services/Services';
import {LinkRow} from '@/shared/ui/LinkRow';
import {ListCard} from '@/shared/ui/ListCard';
import {useShowToast} from '@/shared/ui/Toast';

export function ContactRow({subject}: {subject: string}): ReactElement {
  const {config, links} = useServices();
  const showToast = useShowToast();
  const to = config.supportEmail;

  return (
    <ListCard>
      <LinkRow
        icon={Mail}
        title="Questions? Write to us"
        subtitle={to}
        onPress={() =>
          links
            .openMailDraft({to, subject, body: ''})
            .catch(() =>
              showToast({message: `No mail app found. Our address is ${to}`}),
            )
        }
      />
    </ListCard>
  );
}
