import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ReminderContent} from '@/shared/services/Reminders';
import {useServices} from '@/shared/services/Services';
import {spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {Chip} from '@/shared/ui/Chip';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {Sheet} from '@/shared/ui/Sheet';

import {
  useReminderSheet,
  type ReminderProblem,
} from '../model/useReminderSheet';
import {NotificationPreview} from './NotificationPreview';

const PICKER_LABEL = 'Date and time';

const PROBLEM_MESSAGES: Record<ReminderProblem, string> = {
  pastTime: 'That time has passed. Choose a later one.',
  denied: 'Allow notifications for Aisleway to get reminders.',
  failed: "Couldn't set the reminder. Try again.",
};

interface ReminderSheetProps {
  content: ReminderContent;
  onClose: () => void;
}

export function ReminderSheet({
  content,
  onClose,
}: ReminderSheetProps): ReactElement {
  const {DateTimePicker} = useServices();
  const model = useReminderSheet(content, onClose);
  const {time, problem, isSaving, selectTime, saveReminder} = model;

  return (
    <Sheet
      title="Reminder"
      subtitle="Stays up to date with your list"
      onClose={onClose}>
      <NotificationPreview {...content} />
      <ChipGroup role="radiogroup" aria-label="Suggested times">
        {model.presets.map(preset => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset.time.getTime() === time.getTime()}
            onPress={() => selectTime(preset.time)}
          />
        ))}
      </ChipGroup>
      <View style={styles.pickerRow}>
        <AppText aria-hidden variant="label" color="secondaryText">
          {PICKER_LABEL}
        </AppText>
        <DateTimePicker
          label={PICKER_LABEL}
          value={time}
          minimumDate={model.now}
          onChange={selectTime}
        />
      </View>
      {problem && (
        <Banner
          tone={problem === 'failed' ? 'danger' : 'warning'}
          message={PROBLEM_MESSAGES[problem]}
          action={
            problem === 'denied'
              ? {label: 'Open settings', onPress: model.openSystemSettings}
              : undefined
          }
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label="Show now"
          isDisabled={isSaving}
          onPress={() => saveReminder('now')}
        />
        <Button
          label="Set reminder"
          isDisabled={isSaving}
          onPress={() => saveReminder(time)}
        />
      </ButtonRow>
      {model.hasReminder && (
        <Button
          variant="danger"
          label="Cancel reminder"
          onPress={model.cancelReminder}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pickerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
