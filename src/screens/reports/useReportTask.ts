import { useState } from 'react';
import { FileGoneError } from '@/files/errors';
import { ReportService } from '@/monitor/reportService';
import type { Report } from '@/reports/library';
import { useService } from '../useCore';
import { useTask } from '../useTask';

/** Each is a key of the `reports` messages. */
export type ReportProblem = 'notEnough' | 'failed' | 'shareFailed' | 'gone';

/** Gets a report, new or old, and opens the share sheet on it. `get` gives null when there is too little data. */
export function useReportTask(get: (service: ReportService) => Promise<Report | null>) {
  const service = useService(ReportService);
  const [problem, setProblem] = useState<ReportProblem | null>(null);
  const [state, run] = useTask(async () => {
    setProblem(null);
    const report = await get(service);
    if (!report) return setProblem('notEnough');
    await service.library
      .share(report)
      .catch((error) => setProblem(error instanceof FileGoneError ? 'gone' : 'shareFailed'));
  });
  return { busy: state === 'busy', problem: state === 'failed' ? ('failed' as const) : problem, run };
}
