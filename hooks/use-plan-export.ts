import { type RefObject, useRef, useState } from 'react';
import type { View } from 'react-native';

import {
  buildExportModel,
  type ExportModel,
  type ExportPage,
  paginateExport,
  renderPlanHtml,
  renderPlanText,
} from '@/lib/export';
import type { Dinner, Plan } from '@/lib/model';
import { formatMonthDay } from '@/lib/time';
import type { ShareResult } from '@/services/share-sheet/share-sheet';

import { useHourCycle } from './use-hour-cycle';
import { useServices } from './use-services';

export type ExportFormat = 'pdf' | 'image' | 'text';

export type PlanExport = {
  format: ExportFormat;
  status: 'idle' | 'busy' | 'failed';
  model: ExportModel;
  pages: ExportPage[];
  /** The page in the preview. An image holds only this page. */
  pageIndex: number;
  /** Attach to the previewed page, which becomes the image. */
  pageRef: RefObject<View | null>;
  text: string;
  selectFormat(format: ExportFormat): void;
  selectPage(pageIndex: number): void;
  sharePlan(): Promise<void>;
};

export function usePlanExport(dinner: Dinner, plan: Plan): PlanExport {
  const { shareSheet } = useServices();
  const hourCycle = useHourCycle();
  const pageRef = useRef<View>(null);
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [status, setStatus] = useState<PlanExport['status']>('idle');
  const [selectedPageIndex, selectPage] = useState(0);

  const model = buildExportModel(dinner, plan, hourCycle);
  const pages = paginateExport(model);
  const text = renderPlanText(dinner, plan, { hourCycle });
  // A change that arrives from another phone can shorten the plan.
  const pageIndex = Math.min(selectedPageIndex, pages.length - 1);

  function openShareSheet(): Promise<ShareResult> {
    const title = `${dinner.name} plan, ${formatMonthDay(dinner.serveAt)}`;
    if (format === 'text') return shareSheet.shareText({ title, text });
    if (format === 'pdf') {
      const html = renderPlanHtml(dinner, plan, { hourCycle, hasNativeMargins: shareSheet.hasNativeMargins });
      return shareSheet.sharePdf({ title, html });
    }
    const pageSuffix = pages.length > 1 ? ` (${pageIndex + 1} of ${pages.length})` : '';
    return shareSheet.shareImage({ title: title + pageSuffix, view: pageRef });
  }

  async function sharePlan(): Promise<void> {
    setStatus('busy');
    const result = await openShareSheet();
    setStatus(result.status === 'failed' ? 'failed' : 'idle');
  }

  function selectFormat(nextFormat: ExportFormat): void {
    setFormat(nextFormat);
    if (status === 'failed') setStatus('idle');
  }

  return { format, status, model, pages, pageIndex, pageRef, text, selectFormat, selectPage, sharePlan };
}
