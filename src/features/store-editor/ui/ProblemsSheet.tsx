import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';

import type {StoreProblem} from '@/entities/store/model/validateStore';
import {formatCount} from '@/shared/lib/text';
import {Icon} from '@/shared/ui/Icon';
import {IconTile} from '@/shared/ui/IconTile';
import {ListCard} from '@/shared/ui/ListCard';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/Sheet';

import {describeProblem, MAX_SHOWN_PROBLEMS} from '../model/describeProblem';

interface ProblemsSheetProps {
  problems: StoreProblem[];
  onSelect: (problem: StoreProblem) => void;
  onClose: () => void;
}

export function ProblemsSheet({
  problems,
  onSelect,
  onClose,
}: ProblemsSheetProps): ReactElement {
  return (
    <Sheet
      title={`${formatCount(problems.length, 'thing')} to fix`}
      subtitle={
        problems.length > MAX_SHOWN_PROBLEMS
          ? `These are the first ${MAX_SHOWN_PROBLEMS}`
          : 'Choose one to find it on the map'
      }
      onClose={onClose}>
      <ListCard>
        {problems.slice(0, MAX_SHOWN_PROBLEMS).map((problem, index) => (
          <ListRow
            key={index}
            title={describeProblem(problem)}
            leading={<IconTile icon={CircleAlert} tone="danger" />}
            trailing={<Icon icon={ChevronRight} color="secondaryText" />}
            onPress={() => onSelect(problem)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
