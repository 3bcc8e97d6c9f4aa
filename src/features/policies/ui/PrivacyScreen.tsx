import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';

import {ContactRow} from './ContactRow';
import {PolicyCard} from './PolicyCard';

const TOPICS = [
  {
    title: 'Your shopping stays on your phone',
    text: 'Lists, meals, trips and the aisles you assign are never sent to us. Photos of lists are read on the phone. There are no adverts.',
  },
  {
    title: 'Location is optional',
    text: 'It centres the community map and places a store you publish. A search sends our server the edges of the map on screen and your IP address, without your account.',
  },
  {
    title: 'Your email is only for signing in',
    text: 'We use it to send your code. Our database keeps a scrambled form of it, enough to recognise you next time. Other shoppers never see it.',
  },
  {
    title: 'What you publish is public',
    text: "That is the store's name, area, position, aisles and photo, the date, and a random author number. Hidden data in the photo, such as where it was taken, is removed.",
  },
  {
    title: 'You can delete it',
    text: 'Deleting your account removes your layouts, photos and reports from our server. Copies that others imported stay on their phones, and a ban stays in place.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <ScreenScrollView>
        {TOPICS.map(topic => (
          <PolicyCard key={topic.title} {...topic} />
        ))}
        <ContactRow subject="Aisleway privacy" />
      </ScreenScrollView>
    </Screen>
  );
}
