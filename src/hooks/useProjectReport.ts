import kebabCase from 'lodash/kebabCase';
import { useMemo } from 'react';
import type { Project } from '@/core/business/records';
import { getProjectReport, type ProjectReport } from '@/core/business/report';
import { toReportCsv } from '@/core/business/reportCsv';
import { CSV_MIME_TYPE } from '@/core/exports/csv';
import { shareFile } from '@/src/services/files';
import { getToday } from '@/src/utils/format';
import { useRecordView } from './useRecordView';
import { showErrorToast } from './useToast';

interface ExportableReport {
  report: ProjectReport;
  /** Shares the report as a CSV file, and shows a toast if that fails. */
  exportReport: () => Promise<void>;
}

/** `currency` is that of the project's team. */
export function useProjectReport(project: Project, currency: string): ExportableReport {
  const view = useRecordView('task', 'businessExpense', 'membership');
  const report = useMemo(() => getProjectReport(view, project), [view, project]);

  function exportReport(): Promise<void> {
    const fileName = `${kebabCase(`${project.name} report`)}-${getToday()}.csv`;
    return shareFile({ fileName, mime: CSV_MIME_TYPE, content: toReportCsv(report, currency) }).catch(showErrorToast);
  }
  return { report, exportReport };
}
