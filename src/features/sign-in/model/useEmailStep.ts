import {yupResolver} from '@hookform/resolvers/yup';
import {useMutation} from '@tanstack/react-query';
import {useForm, type Control} from 'react-hook-form';
import {object, string, type InferType} from 'yup';

import {useCommunityClient} from '@/entities/account/model/useCommunityClient';
import {getErrorMessage} from '@/shared/api/ApiError';
import {normalizeText} from '@/shared/lib/text';

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.com';

const emailFormSchema = object({
  email: string()
    .transform(text => normalizeText(text.normalize('NFKC')).toLowerCase())
    .max(
      MAX_EMAIL_LENGTH,
      `An email address has at most ${MAX_EMAIL_LENGTH} characters`,
    )
    // yup's own rule accepts a dotless domain and refuses an international one.
    .matches(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, INVALID_EMAIL_MESSAGE)
    .matches(/^[ -~]*(@|$)/, 'Use only unaccented Latin letters before the @')
    .defined(),
});

type EmailFormValues = InferType<typeof emailFormSchema>;

export interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

interface EmailStepModel {
  control: Control<EmailFormValues>;
  errorMessage?: string;
  isSending: boolean;
  sendCode(): void;
}

export function useEmailStep({
  initialEmail,
  onCodeSent,
}: EmailStepProps): EmailStepModel {
  const {sendRequest} = useCommunityClient();
  const {control, handleSubmit} = useForm<EmailFormValues>({
    resolver: yupResolver(emailFormSchema),
    defaultValues: {email: initialEmail},
  });
  const {mutate, error, isPending} = useMutation({
    mutationFn: (email: string) => sendRequest(api => api.requestCode({email})),
  });

  return {
    control,
    errorMessage: error ? getErrorMessage(error) : undefined,
    isSending: isPending,
    sendCode: handleSubmit(({email}) => {
      // The keyboard's Return stays active while the button is disabled.
      if (!isPending) {
        mutate(email, {onSuccess: () => onCodeSent(email)});
      }
    }),
  };
}
