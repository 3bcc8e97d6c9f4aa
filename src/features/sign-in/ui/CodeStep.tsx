import MailOpen from 'lucide-react-native/icons/mail-open';
import type {ReactElement} from 'react';

import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';

import {CODE_LENGTH, useCodeStep} from '../model/useCodeStep';
import {CodeInput} from './CodeInput';
import {StepIntro} from './StepIntro';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({email, onChangeEmail}: CodeStepProps): ReactElement {
  const model = useCodeStep(email);
  const {code, errorMessage, secondsUntilResend} = model;

  return (
    <>
      <StepIntro
        icon={MailOpen}
        title="Check your email"
        message={`Enter the six-digit code we sent to ${email}`}
      />
      <CodeInput
        code={code}
        isInvalid={errorMessage !== undefined}
        onChangeText={model.editCode}
      />
      {errorMessage !== undefined && (
        <Banner tone="danger" message={errorMessage} />
      )}
      <Button
        label="Continue"
        isDisabled={code.length < CODE_LENGTH}
        isLoading={model.isVerifying}
        onPress={model.verifyCode}
      />
      <ButtonRow>
        <Button variant="text" label="Change email" onPress={onChangeEmail} />
        <Button
          variant="text"
          label={
            secondsUntilResend > 0
              ? `Resend in ${secondsUntilResend} s`
              : 'Resend code'
          }
          isDisabled={secondsUntilResend > 0}
          isLoading={model.isResending}
          onPress={model.resendCode}
        />
      </ButtonRow>
    </>
  );
}
