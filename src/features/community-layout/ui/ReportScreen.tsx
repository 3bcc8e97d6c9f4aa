import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {RequestBanner} from '@/entities/account/ui/RequestBanner';
import type {StackScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {DiscardSheet} from '@/shared/ui/DiscardSheet';
import {FieldError} from '@/shared/ui/FieldError';
import {FormTextField} from '@/shared/ui/FormTextField';
import {ListCard} from '@/shared/ui/ListCard';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';
import {Section} from '@/shared/ui/Section';
import {SelectionMark} from '@/shared/ui/SelectionMark';

import {REPORT_REASONS, useReportScreen} from '../model/useReportScreen';

export function ReportScreen({
  route,
}: StackScreenProps<'CommunityReport'>): ReactElement {
  const {recordId, storeName} = route.params;
  const {control, guard, error, isSending, sendReport} =
    useReportScreen(recordId);
  const {field, fieldState} = useController({control, name: 'reason'});

  return (
    <Screen
      title="Report layout"
      footer={
        <>
          <RequestBanner
            error={error}
            signInMessage="Sign in to send a report"
          />
          <Button
            label="Send report"
            isLoading={isSending}
            onPress={sendReport}
          />
        </>
      }>
      <ScreenScrollView>
        <Section title={`What's wrong with ${storeName}?`}>
          <View role="radiogroup" aria-label="Reason">
            <ListCard>
              {REPORT_REASONS.map(({reason, label}) => (
                <ListRow
                  key={reason}
                  role="radio"
                  aria-checked={field.value === reason}
                  title={label}
                  leading={
                    <SelectionMark
                      kind="radio"
                      isSelected={field.value === reason}
                    />
                  }
                  onPress={() => field.onChange(reason)}
                />
              ))}
            </ListCard>
          </View>
          <FieldError message={fieldState.error?.message} />
        </Section>
        <FormTextField
          multiline
          control={control}
          name="details"
          label="Details"
          placeholder="Optional. Only moderators see this."
          numberOfLines={4}
        />
      </ScreenScrollView>
      <DiscardSheet
        guard={guard}
        title="Discard this report?"
        message="It hasn't been sent."
      />
    </Screen>
  );
}
