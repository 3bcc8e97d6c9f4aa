import {yupResolver} from '@hookform/resolvers/yup';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import type {CategoryId} from '@/entities/category/model/Category';
import {CategoryChips} from '@/entities/category/ui/CategoryChips';
import type {Aisle} from '@/entities/store/model/Store';
import {AisleBadge} from '@/entities/store/ui/AisleBadge';
import {Button} from '@/shared/ui/Button';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Icon} from '@/shared/ui/Icon';
import {ListCard} from '@/shared/ui/ListCard';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {Sheet} from '@/shared/ui/Sheet';
import {SwitchRow} from '@/shared/ui/SwitchRow';

import {toggleCategory} from '../model/categoryTags';
import {aisleFormSchema, type AisleFormValues} from '../model/formSchemas';
import {getColorName} from '../model/getColorName';

interface AisleSheetProps {
  aisle: Aisle;
  onChange: (values: AisleFormValues) => void;
  onChooseColor: () => void;
  onClose: () => void;
}

/** Closing the sheet applies the form, so that typed text is never lost. */
export function AisleSheet({
  aisle,
  onChange,
  onChooseColor,
  onClose,
}: AisleSheetProps): ReactElement {
  const {control, handleSubmit, setValue} = useForm<AisleFormValues>({
    mode: 'onChange',
    resolver: yupResolver(aisleFormSchema),
    defaultValues: {
      name: aisle.name,
      cold: aisle.cold,
      categoryIds: aisle.categoryIds,
    },
  });
  const [cold, categoryIds] = useWatch({
    control,
    name: ['cold', 'categoryIds'],
  });

  function createSubmitHandler(onApplied: () => void): () => void {
    return handleSubmit(values => {
      onChange(values);
      onApplied();
    });
  }

  function handleCategoryPress(categoryId: CategoryId): void {
    const tags = toggleCategory({cold, categoryIds}, categoryId);
    setValue('cold', tags.cold);
    setValue('categoryIds', tags.categoryIds);
  }

  return (
    <Sheet title="Edit aisle" onClose={createSubmitHandler(onClose)}>
      <FormTextField
        selectTextOnFocus
        control={control}
        name="name"
        label="Aisle name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ListCard>
        <ListRow
          title="Colour"
          subtitle={getColorName(aisle.color)}
          leading={<AisleBadge size="large" color={aisle.color} />}
          trailing={<Icon icon={ChevronRight} color="secondaryText" />}
          onPress={() => createSubmitHandler(onChooseColor)()}
        />
        <SwitchRow
          icon={Snowflake}
          title="Cold aisle"
          subtitle="Chilled or frozen"
          value={cold}
          onChange={value => setValue('cold', value)}
        />
      </ListCard>
      <Section title="Categories">
        <CategoryChips
          role="checkbox"
          selectedIds={categoryIds}
          onPress={handleCategoryPress}
        />
      </Section>
      <Button label="Done" onPress={createSubmitHandler(onClose)} />
    </Sheet>
  );
}
