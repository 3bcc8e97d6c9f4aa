import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {useSessionStore} from '@/entities/account/model/sessionStore';
import {useCommunityClient} from '@/entities/account/model/useCommunityClient';
import {
  getErrorKind,
  getErrorMessage,
  type ApiErrorKind,
} from '@/shared/api/ApiError';
import {useShowToast} from '@/shared/ui/Toast';

import {useCountdown} from './useCountdown';

export const CODE_LENGTH = 6;

const RESEND_DELAY_SECONDS = 30;
const SPENT_CODE_KINDS: ApiErrorKind[] = ['codeExpired', 'tooManyAttempts'];

interface CodeStepModel {
  code: string;
  errorMessage?: string;
  isVerifying: boolean;
  isResending: boolean;
  secondsUntilResend: number;
  /** Keeps the digits of `text`, and verifies them once they are complete. */
  editCode(text: string): void;
  verifyCode(): void;
  resendCode(): void;
}

export function useCodeStep(email: string): CodeStepModel {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const {sendRequest} = useCommunityClient();
  const setSession = useSessionStore(state => state.setSession);
  const [code, setCode] = useState('');
  const [secondsUntilResend, setSecondsUntilResend] =
    useCountdown(RESEND_DELAY_SECONDS);

  const verification = useMutation({
    async mutationFn(digits: string) {
      const {token, authorId} = await sendRequest(api =>
        api.createToken({email, code: digits}),
      );
      const isStored = await setSession({email, authorId, token});
      showToast({
        message: isStored
          ? "You're signed in"
          : "You're signed in until you close the app",
      });
    },
    onError(error) {
      if (getErrorKind(error) === 'codeIncorrect') {
        setCode('');
      }
      if (SPENT_CODE_KINDS.includes(getErrorKind(error))) {
        setSecondsUntilResend(0);
      }
    },
  });

  const resending = useMutation({
    mutationFn: () => sendRequest(api => api.requestCode({email})),
    onSuccess() {
      verification.reset();
      setCode('');
      setSecondsUntilResend(RESEND_DELAY_SECONDS);
      showToast({message: 'New code sent'});
    },
  });

  function verifyDigits(digits: string): void {
    resending.reset();
    verification.mutate(digits, {onSuccess: () => navigation.goBack()});
  }

  const error = resending.error ?? verification.error;

  return {
    code,
    errorMessage: error ? getErrorMessage(error) : undefined,
    isVerifying: verification.isPending,
    isResending: resending.isPending,
    secondsUntilResend,
    editCode(text) {
      const digits = text
        .normalize('NFKC')
        .replace(/\D/g, '')
        .slice(0, CODE_LENGTH);
      if (digits === code || verification.isPending) {
        return;
      }
      setCode(digits);
      verification.reset();
      if (digits.length === CODE_LENGTH) {
        verifyDigits(digits);
      }
    },
    verifyCode: () => verifyDigits(code),
    resendCode: () => resending.mutate(),
  };
}
