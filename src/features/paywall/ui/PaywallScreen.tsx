import type {ReactElement} from 'react';

import {usePlanSummary} from '@/entities/entitlement/model/usePlanSummary';
import type {StackScreenProps} from '@/shared/navigation/routes';
import {COMPACT_FONT_SCALE} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {IconTile} from '@/shared/ui/IconTile';
import {ListCard} from '@/shared/ui/ListCard';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';
import {Section} from '@/shared/ui/Section';

import {PRO_FEATURES} from '../model/proFeatures';
import {usePaywallScreen} from '../model/usePaywallScreen';
import {PaywallHero} from './PaywallHero';

export function PaywallScreen({
  route,
}: StackScreenProps<'Paywall'>): ReactElement {
  const {feature} = route.params;
  const {notice, pendingAction, isBusy, runAction} = usePaywallScreen(feature);
  const {terms} = usePlanSummary();
  const leadingFeature = feature && PRO_FEATURES[feature];
  const listedFeatures = Object.values(PRO_FEATURES).filter(
    summary => summary !== leadingFeature,
  );

  const footer = (
    <>
      {notice && <Banner {...notice} />}
      <AppText
        variant="label"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {terms}
      </AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          label="Restore"
          isDisabled={isBusy}
          isLoading={pendingAction === 'restore'}
          onPress={() => runAction('restore')}
        />
        <Button
          label="Subscribe"
          isDisabled={isBusy}
          isLoading={pendingAction === 'subscribe'}
          onPress={() => runAction('subscribe')}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen title="Aisleway Pro" footer={footer}>
      <ScreenScrollView>
        <PaywallHero feature={leadingFeature} />
        <Section title={leadingFeature ? 'Also in Pro' : 'Everything in Pro'}>
          <ListCard>
            {listedFeatures.map(({icon, title, description}) => (
              <ListRow
                key={title}
                title={title}
                subtitle={description}
                leading={<IconTile icon={icon} />}
              />
            ))}
          </ListCard>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
