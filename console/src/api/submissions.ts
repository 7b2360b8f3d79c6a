import type {
  AssigneeChange,
  DuplicateChange,
  LegalHoldChange,
  NewNote,
  NewReferral,
  NewReply,
  NewTipOff,
  PriorityChange,
  ReadMarker,
  StaffSubmission,
  StatusChange,
} from '@qapha/api-types';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useIdempotentRequest } from '@/hooks/useIdempotentRequest';

import { api, unwrapResponse } from './client';
import { inboxKeys } from './inbox';
import { hasStatus } from './problem';

/** A request body less its client id. `version` defaults to that of the record on screen. */
type Change<Body> = Omit<Body, 'id' | 'version'> & { version?: number };

function getSubmissionQuery(id: string) {
  return queryOptions({
    queryKey: inboxKeys.detail(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/staff/submissions/{id}', { params: { path: { id } }, signal })),
  });
}

/** Each fetch is audited as a view, so records are never prefetched. */
export function useSubmission(id: string) {
  return useQuery(getSubmissionQuery(id));
}

/** The page of a long thread that ends before the message at position `before`. */
export function useThreadPage(id: string, before: number) {
  return useQuery({
    queryKey: ['threadPage', id, before],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/staff/submissions/{id}/thread', {
          params: { path: { id }, query: { before } },
          signal,
        }),
      ),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function getPhotoUrl(submissionId: string, photoId: string): string {
  return `/staff/submissions/${submissionId}/photos/${photoId}`;
}

function useSubmissionMutation<Input extends { version?: number }>(
  id: string,
  sendRequest: (request: {
    params: { path: { id: string } };
    body: Input & { version: number };
  }) => Promise<StaffSubmission>,
) {
  const queryClient = useQueryClient();
  const query = getSubmissionQuery(id);
  const { queryKey } = query;

  return useMutation({
    // Changes to one record are sent in sequence, so that they do not conflict with each other.
    scope: { id },
    mutationFn: async (input: Input) => {
      const version = input.version ?? (await queryClient.ensureQueryData(query)).version;
      return sendRequest({ params: { path: { id } }, body: { ...input, version } });
    },
    onSuccess: async (submission) => {
      await queryClient.cancelQueries({ queryKey });
      // Returning undefined skips the update, so a response after sign-out is not cached.
      queryClient.setQueryData(queryKey, (cached) => cached && submission);
      void queryClient.invalidateQueries({ queryKey: inboxKeys.summary });
    },
    onError: async (error) => {
      if (hasStatus(error, 409)) await queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useChangeStatus(id: string) {
  return useSubmissionMutation<Change<StatusChange>>(id, (request) =>
    unwrapResponse(api.PUT('/staff/submissions/{id}/status', request)),
  );
}

export function useChangeAssignee(id: string) {
  return useSubmissionMutation<Change<AssigneeChange>>(id, (request) =>
    unwrapResponse(api.PUT('/staff/submissions/{id}/assignee', request)),
  );
}

export function useChangePriority(id: string) {
  return useSubmissionMutation<Change<PriorityChange>>(id, (request) =>
    unwrapResponse(api.PUT('/staff/submissions/{id}/priority', request)),
  );
}

export function useChangeDuplicate(id: string) {
  return useSubmissionMutation<Change<DuplicateChange>>(id, (request) =>
    unwrapResponse(api.PUT('/staff/submissions/{id}/duplicate-of', request)),
  );
}

export function useChangeLegalHold(id: string) {
  return useSubmissionMutation<Change<LegalHoldChange>>(id, (request) =>
    unwrapResponse(api.PUT('/staff/submissions/{id}/legal-hold', request)),
  );
}

export function useMarkRead(id: string) {
  return useSubmissionMutation<ReadMarker>(id, (request) =>
    unwrapResponse(api.POST('/staff/submissions/{id}/read', request)),
  );
}

export function useSendReply(submissionId: string) {
  const sendOnce = useIdempotentRequest();
  return useSubmissionMutation<Change<NewReply>>(submissionId, ({ params, body: reply }) =>
    sendOnce(reply.body, (id) =>
      unwrapResponse(
        api.POST('/staff/submissions/{id}/replies', { params, body: { ...reply, id } }),
      ),
    ),
  );
}

export function useAddNote(submissionId: string) {
  const sendOnce = useIdempotentRequest();
  return useSubmissionMutation<Change<NewNote>>(submissionId, ({ params, body: { body } }) =>
    sendOnce(body, (id) =>
      unwrapResponse(api.POST('/staff/submissions/{id}/notes', { params, body: { id, body } })),
    ),
  );
}

export function useRefer(submissionId: string) {
  const sendOnce = useIdempotentRequest();
  return useSubmissionMutation<Change<NewReferral>>(
    submissionId,
    ({ params, body: { version, ...referral } }) =>
      sendOnce(referral, (id) =>
        unwrapResponse(
          api.POST('/staff/submissions/{id}/referrals', {
            params,
            body: { ...referral, id, version },
          }),
        ),
      ),
  );
}

/** Each fetch is audited as an export, so the sheet is fetched once per visit. */
export function useReferralSheet(id: string, referralId: string) {
  return useQuery({
    queryKey: ['referralSheet', id, referralId],
    queryFn: () =>
      unwrapResponse(
        api.GET('/staff/submissions/{id}/referrals/{referralId}/sheet', {
          params: { path: { id, referralId } },
        }),
      ),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** The details are not cached: they are masked again once the record is left. */
export function useRevealReporter(id: string) {
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST('/staff/submissions/{id}/reveal', { params: { path: { id } } })),
    gcTime: 0,
  });
}

export function useCreatePhoneTipOff() {
  const queryClient = useQueryClient();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (tipOff: Omit<NewTipOff, 'id'>) =>
      sendOnce(tipOff, (id) =>
        unwrapResponse(api.POST('/staff/phone-tipoffs', { body: { ...tipOff, id } })),
      ),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: inboxKeys.summary }),
    gcTime: 0,
  });
}
