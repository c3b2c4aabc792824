import type { ReviewRead } from '@jaras/api-client';
import { z } from 'zod';

import { createRequiredTextSchema } from '@/utils/fieldSchemas';

const MAX_REPLY_LENGTH = 1000;
const MAX_EDIT_COUNT = 1;

export const replySchema = z.object({ reply: createRequiredTextSchema(MAX_REPLY_LENGTH) });

export function isReplyFinal(review: ReviewRead): boolean {
  return review.replyEditedCount >= MAX_EDIT_COUNT;
}
