import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {COMPACT_FONT_SCALE, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {ListCard} from '@/shared/ui/ListCard';
import {Sheet} from '@/shared/ui/Sheet';

import type {Backup} from '../model/Backup';
import {countRecords, type RecordCounts} from '../model/recordCounts';
import {formatRecordCount, RECORD_KINDS} from './recordKinds';

interface RestoreSheetProps {
  backup: Backup;
  currentCounts: RecordCounts;
  onConfirm: (backup: Backup) => void;
  onClose: () => void;
}

export function RestoreSheet({
  backup,
  currentCounts,
  onConfirm,
  onClose,
}: RestoreSheetProps): ReactElement {
  const backupCounts = countRecords(backup.data);

  return (
    <Sheet
      title="Restore this backup?"
      subtitle={`Saved ${dayjs(backup.createdAt).format('D MMM YYYY, h:mm a')}`}
      onClose={onClose}>
      <ListCard>
        <ComparisonRow isHeader label="" current="Now" restored="After" />
        {RECORD_KINDS.map(({key, label}) => (
          <ComparisonRow
            key={key}
            label={label}
            current={formatRecordCount(currentCounts[key])}
            restored={formatRecordCount(backupCounts[key])}
          />
        ))}
      </ListCard>
      <Banner
        tone="warning"
        message="This replaces all of the above, and your settings. It can't be undone."
      />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onClose} />
        <Button
          variant="danger"
          label="Replace my data"
          onPress={() => onConfirm(backup)}
        />
      </ButtonRow>
    </Sheet>
  );
}

interface ComparisonRowProps {
  label: string;
  current: string;
  restored: string;
  isHeader?: boolean;
}

function ComparisonRow({
  label,
  current,
  restored,
  isHeader,
}: ComparisonRowProps): ReactElement {
  const cellProps = {
    align: 'right',
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
    style: styles.count,
  } as const;

  return (
    <View
      accessible
      role="group"
      aria-hidden={isHeader}
      aria-label={`${label}: ${current} now, ${restored} after`}
      style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <AppText color="secondaryText" {...cellProps}>
        {current}
      </AppText>
      <AppText variant="strong" {...cellProps}>
        {restored}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: {flex: 1},
  count: {width: 60},
});
