import { Button } from '@mantine/core';

import { StandaloneLayout } from '@/components/shell/StandaloneLayout';

/** Shown for a render error, and when a page's script is missing after an upgrade. */
export function CrashPage() {
  return (
    <StandaloneLayout
      title="This page could not be shown"
      description="The connection may have dropped, or the console may have been updated. Your unsent replies are kept."
    >
      <Button onClick={() => window.location.reload()}>Reload</Button>
    </StandaloneLayout>
  );
}
