import { useMutation } from '@tanstack/react-query';

import { convertToJpeg } from '@/utils/images';

import { api, unwrapResponse } from './client';

export const IMAGE_UPLOAD_KEY = ['imageUpload'];

/** Unlike the public address, this one also answers before publication and after withdrawal. */
export function getImageUrl(imageId: string): string {
  return `/staff/images/${imageId}`;
}

export function getThumbnailUrl(imageId: string): string {
  return `${getImageUrl(imageId)}/thumbnail`;
}

export function useUploadImage() {
  return useMutation({
    mutationKey: IMAGE_UPLOAD_KEY,
    mutationFn: async (file: File) => {
      const form = new FormData();
      form.append('file', await convertToJpeg(file));
      return unwrapResponse(
        api.POST('/staff/images', { body: { file: file.name }, bodySerializer: () => form }),
      );
    },
  });
}
