import Clock from 'lucide-react-native/icons/clock';
import FileX from 'lucide-react-native/icons/file-x';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ComponentProps, ReactElement} from 'react';

import {MAX_IMPORT_TEXT_LENGTH} from '@/entities/item/model/parseItemText';
import {formatCount} from '@/shared/lib/text';
import {
  MAX_PAGE_MEGABYTES,
  PAGE_TIMEOUT_SECONDS,
} from '@/shared/services/PageFetcher';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';

import type {RecipeFailure} from '../model/fetchRecipe';

const STATES: Record<RecipeFailure, ComponentProps<typeof EmptyState>> = {
  noRecipe: {
    icon: SearchX,
    tone: 'accent',
    title: 'No recipe on that page',
    message: 'Copy the ingredients from the page and paste them instead.',
  },
  offline: {
    icon: WifiOff,
    title: "You're offline",
    message: 'Try again when connected, or paste the ingredients.',
  },
  unreachable: {
    icon: Unlink,
    title: "Couldn't reach that site",
    message: 'Check the link and your connection, then try again.',
  },
  httpError: {
    icon: Unlink,
    title: "That page didn't open",
    message: 'It may have moved, or the site may only open in a browser.',
  },
  timeout: {
    icon: Clock,
    title: 'That site is too slow',
    message: `The page didn't load in ${PAGE_TIMEOUT_SECONDS} seconds. Try again in a moment.`,
  },
  insecure: {
    icon: ShieldAlert,
    title: "That page isn't secure",
    message: 'Aisleway only opens pages whose address starts with https.',
  },
  tooLarge: {
    icon: FileX,
    title: 'That page is too large',
    message: `Aisleway reads pages of up to ${MAX_PAGE_MEGABYTES} MB.`,
  },
  tooLong: {
    icon: FileX,
    title: 'That recipe is too long',
    message: `Aisleway imports up to ${formatCount(MAX_IMPORT_TEXT_LENGTH, 'character')} at a time.`,
  },
};

interface RecipeFailureStateProps {
  failure: RecipeFailure;
  onPasteText: () => void;
}

export function RecipeFailureState({
  failure,
  onPasteText,
}: RecipeFailureStateProps): ReactElement {
  return (
    <EmptyState tone="danger" {...STATES[failure]}>
      <Button
        variant="secondary"
        label="Paste the text"
        onPress={onPasteText}
      />
    </EmptyState>
  );
}
