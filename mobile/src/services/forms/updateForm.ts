import * as z from 'zod/mini';

import { MAX_UPDATE_LENGTH } from '@/config/submissionLimits';
import type { PhotoAttachment, QueueContent, UpdateFormValues } from '@/types/submissions';

import { createTextSchema } from './fieldSchemas';

export const BLANK_UPDATE_VALUES: UpdateFormValues = { body: '', photos: [] };

export const updateSchema = z.pipe(
  z.object({ body: createTextSchema(1, MAX_UPDATE_LENGTH), photos: z.custom<PhotoAttachment[]>() }),
  z.transform(({ body, photos }): QueueContent => ({
    payload: { kind: 'update', fields: { body } },
    photos,
  })),
);
