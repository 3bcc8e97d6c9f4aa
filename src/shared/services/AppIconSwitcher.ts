export const APP_ICON_IDS = ['default', 'midnight', 'citrus', 'berry'] as const;

export type AppIconId = (typeof APP_ICON_IDS)[number];

export interface AppIconSwitcher {
  /** Resolves without a change when `iconId` is already active. */
  setIcon(iconId: AppIconId): Promise<void>;
}
