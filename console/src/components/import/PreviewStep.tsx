import { Button, Checkbox } from '@mantine/core';
import { mdiAlertOutline } from '@mdi/js';
import type { ImportKind, ImportReport } from '@qapha/api-types';
import { useState } from 'react';

import { Notice } from '@/components/common/Notice';
import { IMPORT_KINDS } from '@/utils/import/kinds';
import { formatCount } from '@/utils/text';

import { ReportSections } from './ReportSections';
import { StepLayout } from './StepLayout';

interface PreviewStepProps {
  kind: ImportKind;
  report: ImportReport;
  onBack: () => void;
  onImport: (skipInvalid: boolean) => void;
}

export function PreviewStep({ kind, report, onBack, onImport }: PreviewStepProps) {
  const [skipInvalid, setSkipInvalid] = useState(false);
  const recordCount = report.newCount + report.changedCount + report.unchangedCount;
  const invalidCount = report.invalidRows.totalCount;

  const actions = (
    <>
      <Button variant="default" mr="auto" onClick={onBack}>
        Back
      </Button>
      {invalidCount > 0 && recordCount > 0 && (
        <Checkbox
          label={`Skip ${formatCount(invalidCount, 'invalid row')}`}
          mr="sm"
          checked={skipInvalid}
          onChange={(event) => setSkipInvalid(event.currentTarget.checked)}
        />
      )}
      <Button
        disabled={recordCount === 0 || (invalidCount > 0 && !skipInvalid)}
        onClick={() => onImport(skipInvalid)}
      >
        Import {formatCount(recordCount, IMPORT_KINDS[kind].recordName)}
      </Button>
    </>
  );
  return (
    <StepLayout step="Preview" actions={actions}>
      {invalidCount > 0 ? (
        <Notice role="status" tint="amber" icon={mdiAlertOutline}>
          {recordCount > 0
            ? `${formatCount(invalidCount, 'row')} cannot be imported. Correct the file and upload it again, or skip what is invalid.`
            : 'No row can be imported. Go back and check the columns, or correct the file.'}
        </Notice>
      ) : (
        <Notice role="status">Every row is valid. Nothing is stored until you import.</Notice>
      )}
      <ReportSections report={report} />
    </StepLayout>
  );
}
