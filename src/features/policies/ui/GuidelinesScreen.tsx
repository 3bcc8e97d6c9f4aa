import type {ReactElement} from 'react';

import {GuidelineList} from '@/entities/community-layout/ui/GuidelineList';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';
import {Section} from '@/shared/ui/Section';

import {ContactRow} from './ContactRow';
import {PolicyCard} from './PolicyCard';

export function GuidelinesScreen(): ReactElement {
  return (
    <Screen title="Community guidelines">
      <ScreenScrollView>
        <Section title="When you publish a layout">
          <GuidelineList />
        </Section>
        <PolicyCard
          title="Anyone can use it"
          text="Every shopper can see, import and edit a copy of your layout. You can update or unpublish it in Account."
        />
        <PolicyCard
          title="If something is wrong"
          text="Open the layout and tap the flag to report it or hide its author. Moderators remove layouts that break these guidelines, and can ban their authors."
        />
        <ContactRow subject="Aisleway community" />
      </ScreenScrollView>
    </Screen>
  );
}
