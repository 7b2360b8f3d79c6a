import type { PasswordChange, PasswordConfirmation, TotpConfirmation } from '@qapha/api-types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from './client';
import { SESSION_KEY, storeSession } from './session';

// `gcTime: 0` keeps passwords, secrets and recovery codes out of the cache once their form closes.

export function useChangePassword() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: PasswordChange) =>
      unwrapResponse(api.PUT('/staff/account/password', { body })),
    onSuccess: (session) => storeSession(queryClient, session),
    gcTime: 0,
  });
}

/** Each request replaces the secret, so it is never refetched while its QR code is shown. */
export function useTotpEnrolment() {
  return useQuery({
    queryKey: ['totpEnrolment'],
    queryFn: () => unwrapResponse(api.POST('/staff/account/totp-enrolment')),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useConfirmTotp() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: TotpConfirmation) =>
      unwrapResponse(api.POST('/staff/account/totp', { body })),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SESSION_KEY }),
    gcTime: 0,
  });
}

export function useReplaceRecoveryCodes() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: PasswordConfirmation) =>
      unwrapResponse(api.POST('/staff/account/recovery-codes', { body })),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SESSION_KEY }),
    gcTime: 0,
  });
}
