import {boolean, object, string, type InferType} from 'yup';

import {hexColorSchema} from '@/shared/lib/hexColorSchema';
import {APP_ICON_IDS} from '@/shared/services/AppIconSwitcher';
import type {StoredFormat} from '@/shared/storage/StoredFormat';
import {DEFAULT_ACCENT_COLOR} from '@/shared/theme/createTheme';

export const ROUTE_STRATEGIES = ['aisleOrder', 'shortest', 'coldLast'] as const;

export type RouteStrategy = (typeof ROUTE_STRATEGIES)[number];

const settingsSchema = object({
  appearance: string()
    .oneOf(['system', 'light', 'dark'] as const)
    .required(),
  accentColor: hexColorSchema,
  appIcon: string().oneOf(APP_ICON_IDS).required(),
  routeStrategy: string().oneOf(ROUTE_STRATEGIES).required(),
  autoStaples: boolean().required(),
});

export type Settings = InferType<typeof settingsSchema>;

export const SETTINGS_FORMAT: StoredFormat<Settings> = {
  key: 'settings',
  schema: settingsSchema,
};

export const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  accentColor: DEFAULT_ACCENT_COLOR,
  appIcon: 'default',
  routeStrategy: 'aisleOrder',
  autoStaples: false,
};
