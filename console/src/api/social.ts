import type { SocialChannelInput } from '@qapha/api-types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from './client';

const SOCIAL_KEY = ['socialChannels'];

export function useSocialChannels() {
  return useQuery({
    queryKey: SOCIAL_KEY,
    queryFn: async () => (await unwrapResponse(api.GET('/social'))).items,
  });
}

/** Updates the channel `id`, or appends a new one without an `id`. */
export function useSaveChannel(id: string | undefined) {
  return useChannelMutation((body: SocialChannelInput) =>
    unwrapResponse(
      id
        ? api.PUT('/staff/social/{id}', { params: { path: { id } }, body })
        : api.POST('/staff/social', { body }),
    ),
  );
}

export function useDeleteChannel() {
  return useChannelMutation((id: string) =>
    unwrapResponse(api.DELETE('/staff/social/{id}', { params: { path: { id } } })),
  );
}

export function useReorderChannels() {
  return useChannelMutation((ids: string[]) =>
    unwrapResponse(api.PUT('/staff/social/order', { body: { ids } })),
  );
}

function useChannelMutation<Input>(mutationFn: (input: Input) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => queryClient.invalidateQueries({ queryKey: SOCIAL_KEY }),
  });
}
