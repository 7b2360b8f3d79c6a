import type { ReplyTemplateInput } from '@qapha/api-types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from './client';

const queryKey = ['replyTemplates'];

export function useReplyTemplates() {
  return useQuery({
    queryKey,
    queryFn: async () => (await unwrapResponse(api.GET('/staff/reply-templates'))).items,
    staleTime: 60_000,
  });
}

/** Updates the template with `id`, or creates one if `id` is undefined. */
export function useSaveReplyTemplate(id: string | undefined) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ReplyTemplateInput) =>
      id
        ? unwrapResponse(api.PUT('/staff/reply-templates/{id}', { params: { path: { id } }, body }))
        : unwrapResponse(api.POST('/staff/reply-templates', { body })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

export function useDeleteReplyTemplate(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.DELETE('/staff/reply-templates/{id}', { params: { path: { id } } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}
