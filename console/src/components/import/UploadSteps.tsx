import { Button } from '@mantine/core';
import type { ImportSettings, ImportUpload } from '@qapha/api-types';
import { Activity } from 'react';

import { useImportJob } from '@/api/imports';

import { ColumnsStep } from './ColumnsStep';
import { ImportErrorNotice } from './ImportErrorNotice';
import { JobProgress } from './JobProgress';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { StepLayout } from './StepLayout';

interface UploadStepsProps {
  upload: ImportUpload;
  onRestart: () => void;
}

/** The steps that follow the upload of a file. */
export function UploadSteps({ upload, onRestart }: UploadStepsProps) {
  const { startJob, job, pollError } = useImportJob(upload.id);

  function renderJobStep(settings: ImportSettings) {
    if (job?.status === 'finished') {
      return job.report.isImported ? (
        <ResultStep upload={upload} report={job.report} onRestart={onRestart} />
      ) : (
        <PreviewStep
          kind={upload.kind}
          report={job.report}
          onBack={startJob.reset}
          onImport={(skipInvalid) => startJob.mutate({ ...settings, dryRun: false, skipInvalid })}
        />
      );
    }
    const error = job?.status === 'failed' ? job.message : (startJob.error ?? pollError);
    const backButton = (
      <Button variant="default" mr="auto" onClick={startJob.reset}>
        Back
      </Button>
    );
    return (
      <StepLayout step={settings.dryRun ? 'Preview' : 'Import'} actions={error && backButton}>
        {error ? (
          <ImportErrorNotice error={error} />
        ) : (
          <JobProgress
            isPreview={settings.dryRun}
            progress={job?.status === 'running' ? job.progress : undefined}
          />
        )}
      </StepLayout>
    );
  }

  return (
    <>
      {/* Hidden, not unmounted, so that going back finds the mapping and the source as they were. */}
      <Activity mode={startJob.isIdle ? 'visible' : 'hidden'}>
        <ColumnsStep upload={upload} onBack={onRestart} onPreview={startJob.mutate} />
      </Activity>
      {startJob.variables && renderJobStep(startJob.variables)}
    </>
  );
}
