import {CATEGORY_CHOICES_FORMAT} from '@/entities/item/model/categoryChoiceStore';
import {LIST_FORMAT} from '@/entities/list/model/ShoppingList';
import {MEALS_FORMAT} from '@/entities/meal/model/mealStore';
import {COMMUNITY_PREFERENCES_FORMAT} from '@/entities/settings/model/communityPreferencesStore';
import {SETTINGS_FORMAT} from '@/entities/settings/model/Settings';
import {EDITOR_DRAFT_FORMAT} from '@/entities/store/model/editorDraftStore';
import {LAYOUTS_FORMAT} from '@/entities/store/model/layoutStore';
import {getTripMonthFormat} from '@/entities/trip/model/tripFormats';
import type {StoredFormat} from '@/shared/storage/StoredFormat';

/**
 * Everything stored but the sign-in token and the entitlement. The names are
 * written to backup files, so they never change.
 */
export const SECTION_FORMATS = {
  list: LIST_FORMAT,
  layouts: LAYOUTS_FORMAT,
  editorDraft: EDITOR_DRAFT_FORMAT,
  meals: MEALS_FORMAT,
  categoryChoices: CATEGORY_CHOICES_FORMAT,
  preferences: SETTINGS_FORMAT,
  communityPreferences: COMMUNITY_PREFERENCES_FORMAT,
  // Every month has the same format, so one section holds them all.
  trips: getTripMonthFormat('all'),
};

export type SectionName = keyof typeof SECTION_FORMATS;

export const SECTION_NAMES = Object.keys(SECTION_FORMATS) as SectionName[];

type DataOf<Format> = Format extends StoredFormat<infer Data> ? Data : never;

export type BackupData = {
  [Name in SectionName]: DataOf<(typeof SECTION_FORMATS)[Name]>;
};

export interface Backup {
  createdAt: string;
  data: BackupData;
}

export type BackupErrorKind =
  | 'foreign'
  | 'corrupt'
  | 'newerVersion'
  | 'tooLarge'
  | 'historyUnavailable'
  | 'writeFailed';

export class BackupError extends Error {
  readonly kind: BackupErrorKind;

  constructor(kind: BackupErrorKind) {
    super(`Backup operation failed with kind "${kind}".`);
    this.kind = kind;
  }
}
