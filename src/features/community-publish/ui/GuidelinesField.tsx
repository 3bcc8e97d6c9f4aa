import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';

import {GuidelineList} from '@/entities/community-layout/ui/GuidelineList';
import {FieldError} from '@/shared/ui/FieldError';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {SelectionMark} from '@/shared/ui/SelectionMark';

import type {PublishFormValues} from '../model/publishFormSchema';

export function GuidelinesField({
  control,
}: {
  control: Control<PublishFormValues>;
}): ReactElement {
  const {field, fieldState} = useController({
    control,
    name: 'acceptsGuidelines',
  });

  return (
    <Section title="Community guidelines">
      <GuidelineList>
        <ListRow
          role="checkbox"
          aria-checked={field.value}
          title="I accept the guidelines"
          trailing={<SelectionMark kind="checkbox" isSelected={field.value} />}
          onPress={() => field.onChange(!field.value)}
        />
      </GuidelineList>
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}
