import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';

import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {LinkRow} from '@/shared/ui/LinkRow';
import {ListCard} from '@/shared/ui/ListCard';
import {Section} from '@/shared/ui/Section';

const LINKS_BY_SECTION = {
  Community: [
    {
      route: 'Account',
      icon: UserRound,
      title: 'Account',
      subtitle: "Sign-in and the layouts you've published",
    },
    {
      route: 'Guidelines',
      icon: BookOpen,
      title: 'Community guidelines',
      subtitle: 'What belongs on the map',
    },
  ],
  'Your data': [
    {
      route: 'Backup',
      icon: ArchiveRestore,
      title: 'Backup',
      subtitle: 'Save a copy, or move to a new phone',
    },
    {
      route: 'Privacy',
      icon: ShieldCheck,
      title: 'Privacy',
      subtitle: 'What stays on your phone',
    },
  ],
} as const;

export function LinkSections(): ReactElement[] {
  const navigation = useStackNavigation();

  return Object.entries(LINKS_BY_SECTION).map(([title, links]) => (
    <Section key={title} title={title}>
      <ListCard>
        {links.map(({route, ...rowProps}) => (
          <LinkRow
            key={route}
            {...rowProps}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListCard>
    </Section>
  ));
}
