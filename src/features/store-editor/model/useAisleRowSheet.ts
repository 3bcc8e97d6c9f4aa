import {yupResolver} from '@hookform/resolvers/yup';
import {useMemo} from 'react';
import {useForm, useWatch, type Control} from 'react-hook-form';

import {
  STORE_LIMITS,
  type Aisle,
  type Store,
} from '@/entities/store/model/Store';

import {suggestAisleName} from './createAisle';
import {createAisleRow} from './createAisleRow';
import {AISLE_LIMIT_MESSAGE} from './describeProblem';
import {aisleRowFormSchema, type AisleRowFormValues} from './formSchemas';

const DEFAULT_COUNT = '6';

interface RowPreview {
  aisles?: Aisle[];
  /** Why valid form values give no row. */
  refusal?: string;
}

interface AisleRowSheetModel extends RowPreview {
  control: Control<AisleRowFormValues>;
  values: Partial<AisleRowFormValues>;
  setCount(count: string): void;
  setOption(name: 'isHorizontal' | 'isReversed', value: boolean): void;
}

function previewRow(
  store: Store,
  values: Partial<AisleRowFormValues>,
): RowPreview {
  if (!aisleRowFormSchema.isValidSync(values)) {
    return {};
  }
  const options = aisleRowFormSchema.cast(values);
  const count = Number(options.count);
  if (store.aisles.length + count > STORE_LIMITS.maxAisleCount) {
    return {refusal: AISLE_LIMIT_MESSAGE};
  }
  const aisles = createAisleRow(store, {...options, count});
  return aisles
    ? {aisles}
    : {refusal: 'Not enough free floor. Add fewer, or make the store bigger.'};
}

export function useAisleRowSheet(store: Store): AisleRowSheetModel {
  const {control, setValue} = useForm<AisleRowFormValues>({
    mode: 'onChange',
    resolver: yupResolver(aisleRowFormSchema),
    defaultValues: {
      count: DEFAULT_COUNT,
      firstName: suggestAisleName(store),
      isHorizontal: false,
      isReversed: false,
    },
  });
  const values = useWatch({control});
  const preview = useMemo(() => previewRow(store, values), [store, values]);

  return {
    ...preview,
    control,
    values,
    setCount: count => setValue('count', count, {shouldValidate: true}),
    setOption: setValue,
  };
}
