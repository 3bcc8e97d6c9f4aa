import type {LucideIcon} from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import StoreIcon from 'lucide-react-native/icons/store';

import type {RecordCounts} from '../model/recordCounts';

interface RecordKind {
  key: keyof RecordCounts;
  label: string;
  icon: LucideIcon;
}

export const RECORD_KINDS: RecordKind[] = [
  {key: 'items', label: 'List items', icon: ListChecks},
  {key: 'stores', label: 'My stores', icon: StoreIcon},
  {key: 'placements', label: 'Assigned aisles', icon: MapPin},
  {key: 'meals', label: 'Quick Meals', icon: ChefHat},
  {key: 'trips', label: 'Trips', icon: CalendarCheck},
];

export function formatRecordCount(count: number | undefined): string {
  return count?.toLocaleString('en-US') ?? '…';
}
