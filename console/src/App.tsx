import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { RouterProvider } from 'react-router/dom';

import { createQueryClient } from '@/api/queryClient';
import { router } from '@/navigation/router';
import { resolveCssVariables } from '@/theme/colors';
import { theme } from '@/theme/theme';

const queryClient = createQueryClient();

/** Returns the nonce that the content security policy requires on Mantine's <style> elements. */
function getStyleNonce(): string {
  return document.querySelector<HTMLMetaElement>('meta[property="csp-nonce"]')?.nonce ?? '';
}

export function App() {
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
      getStyleNonce={getStyleNonce}
    >
      <QueryClientProvider client={queryClient}>
        {/* Without transitions, a keyboard shortcut always acts on the record that the URL names. */}
        <RouterProvider router={router} useTransitions={false} />
      </QueryClientProvider>
      {/* The margin keeps the sign-out button and the selection bar uncovered. */}
      <Notifications position="bottom-left" mb={60} limit={3} containerWidth={340} />
    </MantineProvider>
  );
}
