import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpen from 'lucide-react-native/icons/book-open';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {usePlanSummary} from '@/entities/entitlement/model/usePlanSummary';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {spacing} from '@/shared/theme/tokens';
import {Banner} from '@/shared/ui/Banner';
import {Card} from '@/shared/ui/Card';
import {LinkRow} from '@/shared/ui/LinkRow';
import {ListCard} from '@/shared/ui/ListCard';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';
import {Section} from '@/shared/ui/Section';
import {SwitchRow} from '@/shared/ui/SwitchRow';

import {useSettingsScreen} from '../model/useSettingsScreen';
import {AccentColorPicker} from './AccentColorPicker';
import {AppIconPicker} from './AppIconPicker';
import {FeedbackCard} from './FeedbackCard';
import {RouteStrategyPicker} from './RouteStrategyPicker';
import {ThemePicker} from './ThemePicker';

export function SettingsScreen(): ReactElement {
  const navigation = useStackNavigation();
  const planSummary = usePlanSummary();
  const {hasSuspendedChoices, getField} = useSettingsScreen();
  const autoStaples = getField('autoStaples');

  return (
    <Screen title="Settings" leading="menu">
      <ScreenScrollView>
        <FeedbackCard />
        <Section title="Plan">
          <ListCard>
            <LinkRow
              icon={Sparkles}
              title={planSummary.title}
              subtitle={planSummary.subtitle}
              onPress={() => navigation.navigate('Paywall', {})}
            />
          </ListCard>
          {hasSuspendedChoices && (
            <Banner
              tone="info"
              message="Your Pro settings are saved, and come back with Pro."
            />
          )}
        </Section>
        <Section title="Appearance">
          <Card style={styles.appearance}>
            <ThemePicker {...getField('appearance')} />
            <AccentColorPicker {...getField('accentColor')} />
            <AppIconPicker {...getField('appIcon')} />
          </Card>
        </Section>
        <Section title="Route strategy">
          <RouteStrategyPicker {...getField('routeStrategy')} />
        </Section>
        <Section
          title="Staples"
          caption={autoStaples.isLocked(true) ? 'Needs Pro' : undefined}>
          <ListCard>
            <SwitchRow
              icon={Repeat}
              title="Add staples automatically"
              subtitle="New lists start with what you bought on 3 of your last 5 trips"
              value={autoStaples.value}
              onChange={autoStaples.onChange}
            />
          </ListCard>
        </Section>
        <Section title="Community">
          <ListCard>
            <LinkRow
              icon={UserRound}
              title="Account"
              subtitle="Sign-in and the layouts you've published"
              onPress={() => navigation.navigate('Account')}
            />
            <LinkRow
              icon={BookOpen}
              title="Community guidelines"
              subtitle="What belongs on the map"
              onPress={() => navigation.navigate('Guidelines')}
            />
          </ListCard>
        </Section>
        <Section title="Your data">
          <ListCard>
            <LinkRow
              icon={ArchiveRestore}
              title="Backup"
              subtitle="Save a copy, or move to a new phone"
              onPress={() => navigation.navigate('Backup')}
            />
            <LinkRow
              icon={ShieldCheck}
              title="Privacy"
              subtitle="What stays on your phone"
              onPress={() => navigation.navigate('Privacy')}
            />
          </ListCard>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({appearance: {gap: spacing.lg}});
