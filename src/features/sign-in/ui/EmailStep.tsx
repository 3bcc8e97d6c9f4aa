import CircleUser from 'lucide-react-native/icons/circle-user';
import type {ReactElement} from 'react';

import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {FormTextField} from '@/shared/ui/FormTextField';

import {useEmailStep, type EmailStepProps} from '../model/useEmailStep';
import {StepIntro} from './StepIntro';

export function EmailStep(props: EmailStepProps): ReactElement {
  const navigation = useStackNavigation();
  const {control, errorMessage, isSending, sendCode} = useEmailStep(props);

  return (
    <>
      <StepIntro
        icon={CircleUser}
        title="What's your email?"
        message="We'll send a six-digit code. There's no password, and other shoppers never see your address."
      />
      <FormTextField
        autoFocus
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={() => sendCode()}
      />
      {errorMessage !== undefined && (
        <Banner tone="danger" message={errorMessage} />
      )}
      <Button label="Send code" isLoading={isSending} onPress={sendCode} />
      <Button
        variant="text"
        label="How your email is used"
        onPress={() => navigation.navigate('Privacy')}
      />
    </>
  );
}
