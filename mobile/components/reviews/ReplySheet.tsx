import { zodResolver } from '@hookform/resolvers/zod';
import type { ReviewRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { DirectionalText } from '@/components/ui/DirectionalText';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useReplyUpdate } from '@/hooks/reviews/useReplyUpdate';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { t } from '@/services/i18n';
import { showSuccessMessage } from '@/stores/snackbar';
import { isReplyFinal, replySchema } from '@/utils/reviews/replies';

import { RatingStars } from './RatingStars';
import { StoreReply } from './StoreReply';

interface ReplySheetProps {
  initialReview: ReviewRead;
  onClose: () => void;
}

export function ReplySheet({ initialReview, onClose }: ReplySheetProps): ReactNode {
  const { review, mutation } = useReplyUpdate(initialReview);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(replySchema),
    defaultValues: { reply: initialReview.reply ?? '' },
  });
  const isEdit = review.reply !== null;
  const isFinal = isReplyFinal(review);

  const submitForm = handleSubmit(({ reply }) =>
    mutation.mutate(reply, {
      onSuccess() {
        onClose();
        showSuccessMessage(t(isEdit ? 'reviews.reply.updated' : 'reviews.reply.sent'));
      },
    }),
  );

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <SubmitButton
        label={t(isEdit ? 'reviews.reply.saveEdit' : 'reviews.reply.send')}
        isLoading={mutation.isPending}
        isDisabled={isFinal || (isEdit && !isDirty)}
        onPress={submitForm}
      />
    </>
  );
  const title = t('reviews.reply.title', { name: review.customerName });
  return (
    <Sheet title={isEdit ? t('reviews.reply.edit') : title} onClose={requestClose} footer={footer}>
      {/* Above the keyboard, a small phone fits the review or the warning, not both. */}
      {!isEdit && (
        <>
          <RatingStars rating={review.rating} />
          {review.comment ? (
            <DirectionalText text={review.comment} numberOfLines={3} selectable={false} />
          ) : null}
        </>
      )}
      {review.reply !== initialReview.reply && <StoreReply review={review} />}
      {isEdit && !isFinal && (
        <Notice tone="amber" icon="alert-circle" message={t('reviews.reply.editWarning')} />
      )}
      <FormTextField
        control={control}
        name="reply"
        label={t('reviews.reply.label')}
        isLabelHidden
        placeholder={t('reviews.reply.label')}
        hint={isEdit ? undefined : t('reviews.reply.hint')}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
