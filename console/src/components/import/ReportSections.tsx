import { List } from '@mantine/core';
import type { ImportReport } from '@qapha/api-types';

import { SectionCard } from '@/components/common/SectionCard';

import { ReportDetails } from './ReportDetails';
import { ReportTotals } from './ReportTotals';

interface ReportSectionsProps {
  report: ImportReport;
}

export function ReportSections({ report }: ReportSectionsProps) {
  return (
    <>
      <ReportTotals report={report} />
      <SectionCard title="How the file was read">
        <List size="sm" spacing={4} listStyleType="disc">
          {report.notes.map((note) => (
            <li key={note}>{note}</li>
          ))}
        </List>
      </SectionCard>
      <ReportDetails report={report} />
    </>
  );
}
