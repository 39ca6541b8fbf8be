import { Banner } from '@/ui/Banner';
import { useLocale } from '@/ui/useLocale';
import type { ReportProblem } from './useReportTask';

export function ProblemBanner({ problem }: { problem: ReportProblem | null }) {
  const { t } = useLocale();
  return problem && <Banner kind="error" text={t(`reports.${problem}`)} />;
}
