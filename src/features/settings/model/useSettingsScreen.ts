import {shallow} from 'zustand/shallow';

import {
  findMissingFeature,
  PRO_PLAN,
  restrictSettings,
} from '@/entities/entitlement/model/plans';
import {
  useEffectiveSettings,
  usePlan,
} from '@/entities/entitlement/model/usePlan';
import {useProGate} from '@/entities/entitlement/model/useProGate';
import {usePreferencesStore} from '@/entities/settings/model/preferencesStore';
import type {Settings} from '@/entities/settings/model/Settings';
import {useServices} from '@/shared/services/Services';
import {useShowToast} from '@/shared/ui/Toast';

/** The props of a control that edits one setting. */
export interface SettingField<Value> {
  value: Value;
  isLocked(value: Value): boolean;
  /** Opens the Paywall first when `value` is locked. */
  onChange(value: Value): void;
}

interface SettingsScreenModel {
  /** True when a stored choice is not in force because Pro has lapsed. */
  hasSuspendedChoices: boolean;
  getField<Key extends keyof Settings>(key: Key): SettingField<Settings[Key]>;
}

export function useSettingsScreen(): SettingsScreenModel {
  const {appIconSwitcher} = useServices();
  const showToast = useShowToast();
  const runWithPro = useProGate();
  const plan = usePlan();
  const settings = useEffectiveSettings();
  const updateSettings = usePreferencesStore(state => state.updateSettings);
  const hasSuspendedChoices = usePreferencesStore(
    state => !shallow(restrictSettings(state, PRO_PLAN), settings),
  );

  function saveChanges(changes: Partial<Settings>): void {
    if (!changes.appIcon) {
      updateSettings(changes);
      return;
    }
    appIconSwitcher.setIcon(changes.appIcon).then(
      () => updateSettings(changes),
      () => showToast({message: "Your phone couldn't change the app icon."}),
    );
  }

  return {
    hasSuspendedChoices,
    getField: key => ({
      value: settings[key],
      isLocked: value => findMissingFeature(plan, key, value) !== undefined,
      onChange(value) {
        const feature = findMissingFeature(plan, key, value);
        if (feature) {
          runWithPro(feature, () => saveChanges({[key]: value}));
        } else {
          saveChanges({[key]: value});
        }
      },
    }),
  };
}
