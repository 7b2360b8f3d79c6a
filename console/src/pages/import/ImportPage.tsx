import type { ImportKind, ImportUpload } from '@qapha/api-types';
import { useState } from 'react';

import { Page } from '@/components/common/Page';
import { FileStep } from '@/components/import/FileStep';
import { UploadSteps } from '@/components/import/UploadSteps';
import { IMPORT_KINDS } from '@/utils/import/kinds';

interface ImportPageProps {
  kind: ImportKind;
}

function ImportPage({ kind }: ImportPageProps) {
  const [upload, setUpload] = useState<ImportUpload>();
  const { title, parent } = IMPORT_KINDS[kind];

  return (
    <Page title={title} parent={parent}>
      {upload ? (
        <UploadSteps upload={upload} onRestart={() => setUpload(undefined)} />
      ) : (
        <FileStep kind={kind} onUpload={(newUpload) => setUpload(newUpload)} />
      )}
    </Page>
  );
}

export function StationImportPage() {
  return <ImportPage kind="stations" />;
}

export function StatisticsImportPage() {
  return <ImportPage kind="stats" />;
}
