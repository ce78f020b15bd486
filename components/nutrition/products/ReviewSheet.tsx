import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { Review } from '@/hooks/nutrition/product-review';
import { useLabelForm } from '@/hooks/nutrition/use-label-form';
import type { Food } from '@/src/types/nutrition';
import { LabelFields } from './LabelFields';
import { ProductCredit } from './ProductCredit';

interface ReviewSheetProps {
  review: Review;
  onClose: () => void;
  onSaved: (food: Food) => void;
}

/** The food form, prefilled with what is known of a product. */
export function ReviewSheet({ review, onClose, onSaved }: ReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, dirty, save } = useLabelForm(review);
  const finish = async (): Promise<void> => {
    const food = await save();
    if (!food) return;
    onClose();
    // iOS cannot present the next sheet in the frame that dismisses this one.
    requestAnimationFrame(() => onSaved(food));
  };
  return (
    <Sheet
      title={t(review.identity ? 'foods.review.title' : 'foods.form.newTitle')}
      dirty={dirty}
      onClose={onClose}
      footer={<Button title={t('foods.form.saveAndContinue')} onPress={finish} />}
    >
      {review.reason && <Notice text={t(`foods.review.${review.reason}`)} />}
      <LabelFields control={control} />
      {review.identity?.source === 'off' && <ProductCredit />}
    </Sheet>
  );
}
