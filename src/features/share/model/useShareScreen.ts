import {useMutation} from '@tanstack/react-query';
import {useMemo, useState, type RefObject} from 'react';
import type {HostInstance} from 'react-native';

import {usePlan} from '@/entities/entitlement/model/usePlan';
import {useProGate} from '@/entities/entitlement/model/useProGate';
import {useListStore} from '@/entities/list/model/listStore';
import type {ListRoute} from '@/entities/route/model/createListRoute';
import type {ReminderContent} from '@/shared/services/Reminders';
import {useServices} from '@/shared/services/Services';
import {useShowToast} from '@/shared/ui/Toast';

import {createReminderContent} from './createReminderContent';
import {formatListHtml} from './formatListHtml';
import {formatListText} from './formatListText';
import {layOutListImage, type ListImageLayout} from './layOutListImage';
import {describeReminder} from './reminderTimes';
import type {SharedList} from './SharedList';
import {useSharedList} from './useSharedList';

const FULL_SIZE_PIXELS_PER_DP = 3;
/** A view cannot be captured while the Paywall is still closing over it. */
const PAYWALL_TRANSITION_MS = 700;

type ExportFormat = 'text' | 'image' | 'PDF';

/** The preview's views, which the image and the PDF capture. */
export interface CaptureRefs {
  imageRef: RefObject<HostInstance | null>;
  mapRef: RefObject<HostInstance | null>;
}

export interface ShareScreenModel {
  route: ListRoute;
  list: SharedList;
  imageLayout: ListImageLayout;
  imagePixelWidth: number;
  hasProExport: boolean;
  /** Absent when the list has no reminder. */
  reminderDescription?: string;
  /** Set while the reminder sheet is open. */
  reminderSheetContent?: ReminderContent;
  pendingFormat?: ExportFormat;
  failedFormat?: ExportFormat;
  shareList(format: ExportFormat): void;
  openReminderSheet(): void;
  closeReminderSheet(): void;
  openPaywall(): void;
}

export function useShareScreen({
  imageRef,
  mapRef,
}: CaptureRefs): ShareScreenModel {
  const {clock, sharing, viewCapture, pdfPrinter} = useServices();
  const plan = usePlan();
  const runWithPro = useProGate();
  const reminderAt = useListStore(state => state.list.reminderAt);
  const showToast = useShowToast();
  const [reminderSheetContent, setReminderSheetContent] =
    useState<ReminderContent>();
  const {route, list} = useSharedList();
  const {title} = list;
  const imageLayout = useMemo(
    () => layOutListImage(list, route.store),
    [list, route.store],
  );
  const fullPixelWidth = imageLayout.width * FULL_SIZE_PIXELS_PER_DP;
  const imagePixelWidth = Math.min(fullPixelWidth, plan.maxImageExportWidth);
  const hasProExport = plan.allowsFeature('export');

  const exporters: Record<ExportFormat, () => Promise<void>> = {
    text: () => sharing.shareText({title, message: formatListText(list)}),
    async image() {
      if (!imageRef.current) {
        throw new Error('imageRef is not attached to a view.');
      }
      const file = await viewCapture.captureView(
        imageRef.current,
        imagePixelWidth,
      );
      await sharing.shareFile({title, file});
    },
    async PDF() {
      const mapImage = mapRef.current
        ? await viewCapture.captureView(mapRef.current, fullPixelWidth)
        : undefined;
      const html = formatListHtml(list, clock.now(), mapImage);
      await sharing.shareFile({title, file: await pdfPrinter.printHtml(html)});
    },
  };
  const {mutate, variables, isPending, isError} = useMutation({
    mutationFn: (format: ExportFormat) => exporters[format](),
  });

  return {
    route,
    list,
    imageLayout,
    imagePixelWidth,
    hasProExport,
    reminderDescription:
      reminderAt && describeReminder(new Date(reminderAt), clock.now()),
    reminderSheetContent,
    pendingFormat: isPending ? variables : undefined,
    failedFormat: isError ? variables : undefined,
    shareList(format) {
      if (format === 'PDF' && !hasProExport) {
        runWithPro('export', () =>
          setTimeout(() => mutate(format), PAYWALL_TRANSITION_MS),
        );
      } else {
        mutate(format);
      }
    },
    openReminderSheet() {
      const content = createReminderContent(list);
      if (content) {
        setReminderSheetContent(content);
      } else {
        showToast({message: 'There is nothing left to buy'});
      }
    },
    closeReminderSheet: () => setReminderSheetContent(undefined),
    openPaywall: () => runWithPro('export'),
  };
}
