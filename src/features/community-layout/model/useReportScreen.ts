import {yupResolver} from '@hookform/resolvers/yup';
import {useMutation} from '@tanstack/react-query';
import {useForm, type Control} from 'react-hook-form';
import {object, string, type InferType} from 'yup';

import {useAccountGate} from '@/entities/account/model/useAccountGate';
import {useCommunityClient} from '@/entities/account/model/useCommunityClient';
import type {ReportInput} from '@/shared/api/types';
import {normalizeText} from '@/shared/lib/text';
import {
  useDiscardGuard,
  type DiscardGuard,
} from '@/shared/navigation/useDiscardGuard';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useShowToast} from '@/shared/ui/Toast';

const MAX_DETAILS_LENGTH = 500;

export const REPORT_REASONS: {reason: ReportInput['reason']; label: string}[] =
  [
    {reason: 'inaccurate', label: 'Wrong layout or position'},
    {reason: 'offensive', label: 'Offensive or private content'},
    {reason: 'spam', label: 'Spam or advertising'},
    {reason: 'other', label: 'Something else'},
  ];

const reportFormSchema = object({
  reason: string<ReportInput['reason']>().required('Choose a reason'),
  details: string()
    .transform(normalizeText)
    .max(
      MAX_DETAILS_LENGTH,
      `Keep the details to ${MAX_DETAILS_LENGTH} characters or fewer`,
    )
    .defined(),
});

type ReportFormValues = InferType<typeof reportFormSchema>;

interface ReportModel {
  control: Control<ReportFormValues>;
  guard: DiscardGuard;
  error: Error | null;
  isSending: boolean;
  sendReport(): void;
}

export function useReportScreen(recordId: string): ReportModel {
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const requireAccount = useAccountGate();
  const {sendAuthorizedRequest} = useCommunityClient();
  const {control, handleSubmit, formState} = useForm<ReportFormValues>({
    mode: 'onChange',
    resolver: yupResolver(reportFormSchema),
    defaultValues: {details: ''},
  });
  const guard = useDiscardGuard(formState.dirtyFields.details === true);
  const {mutate, error, isPending} = useMutation({
    mutationFn: (report: ReportInput) =>
      sendAuthorizedRequest((api, token) =>
        api.reportLayout(token, recordId, report),
      ),
  });

  function closeScreen(): void {
    showToast({message: 'Thanks. A moderator will look at it.'});
    guard.allowRemoval();
    navigation.goBack();
  }

  return {
    control,
    guard,
    error,
    isSending: isPending,
    sendReport: handleSubmit(report =>
      requireAccount(() => mutate(report, {onSuccess: closeScreen})),
    ),
  };
}
