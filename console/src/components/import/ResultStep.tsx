import { Button } from '@mantine/core';
import { mdiCheckCircleOutline } from '@mdi/js';
import type { ImportReport, ImportUpload } from '@qapha/api-types';
import { Link } from 'react-router';

import { Notice } from '@/components/common/Notice';
import { IMPORT_KINDS } from '@/utils/import/kinds';

import { ReportSections } from './ReportSections';
import { StepLayout } from './StepLayout';

interface ResultStepProps {
  upload: ImportUpload;
  report: ImportReport;
  onRestart: () => void;
}

export function ResultStep({ upload, report, onRestart }: ResultStepProps) {
  const { parent } = IMPORT_KINDS[upload.kind];

  const actions = (
    <>
      <Button variant="default" onClick={onRestart}>
        Import another file
      </Button>
      <Button component={Link} to={parent.to}>
        View {parent.label.toLowerCase()}
      </Button>
    </>
  );
  return (
    <StepLayout actions={actions}>
      <Notice role="status" tint="green" icon={mdiCheckCircleOutline}>
        <b>{upload.fileName} is imported.</b> The app shows the changes the next time that it
        refreshes.
      </Notice>
      <ReportSections report={report} />
    </StepLayout>
  );
}
