import type { NewStaffMember, StaffMemberChange } from '@qapha/api-types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from './client';
import { SESSION_KEY } from './session';

const queryKey = ['staffMembers'];

export function useStaffMembers() {
  return useQuery({
    queryKey,
    queryFn: async () => (await unwrapResponse(api.GET('/staff/members'))).items,
  });
}

function useStaffMutation<Result, Input = void>(mutationFn: (input: Input) => Promise<Result>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async () => {
      // Admins can change their own name and role.
      await queryClient.invalidateQueries({ queryKey: SESSION_KEY });
      await queryClient.invalidateQueries({ queryKey });
    },
    // Results can contain a temporary password.
    gcTime: 0,
  });
}

export function useAddStaffMember() {
  return useStaffMutation((body: NewStaffMember) =>
    unwrapResponse(api.POST('/staff/members', { body })),
  );
}

export function useChangeStaffMember(id: string) {
  return useStaffMutation((body: StaffMemberChange) =>
    unwrapResponse(api.PUT('/staff/members/{id}', { params: { path: { id } }, body })),
  );
}

export function useResetStaffMember(id: string) {
  return useStaffMutation(() =>
    unwrapResponse(api.POST('/staff/members/{id}/reset', { params: { path: { id } } })),
  );
}
