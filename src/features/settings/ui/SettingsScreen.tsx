import Repeat from 'lucide-react-native/icons/repeat';
import Sparkles from 'lucide-react-native/icons/sparkles';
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
import {LinkSections} from './LinkSections';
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
        <LinkSections />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({appearance: {gap: spacing.lg}});
