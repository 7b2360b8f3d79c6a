import { useCredentials } from '@/hooks/submissions/useCredentials';
import { useServices } from '@/hooks/useServices';
import { createBearerHeaders } from '@/services/api/auth';
import type { LocalSubmission } from '@/types/submissions';

import { PhotoThumbnail } from './PhotoThumbnail';

interface SentPhotoProps {
  submission: LocalSubmission;
  photoId: string;
  position: number;
  size?: number;
}

export function SentPhoto({ submission, photoId, position, size }: SentPhotoProps) {
  const { apiUrl } = useServices();
  const credentials = useCredentials(submission);
  return (
    <PhotoThumbnail
      photo={{ fileName: submission.photoFileNames[photoId] }}
      remoteSource={
        credentials && {
          uri: `${apiUrl}/media/${photoId}`,
          headers: createBearerHeaders(credentials.token),
        }
      }
      position={position}
      size={size}
    />
  );
}
