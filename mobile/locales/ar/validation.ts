import type { Arabic } from '../types';

export const validation: Arabic<'validation'> = {
  required: 'هذا الحقل مطلوب.',
  tooLong: 'النص طويل. أقصى عدد للأحرف {{max}}.',
  integer: 'أدخل عددًا صحيحًا من {{min}} إلى {{max}}.',
  email: 'أدخل بريدًا إلكترونيًا صحيحًا.',
  phone: 'أدخل رقم هاتف من 5 إلى 15 رقمًا.',
  password: 'استخدم 8 أحرف على الأقل.',
  amount: {
    invalid: 'أدخل مبلغًا مثل 12.50',
    ambiguous: 'الفاصلة غير واضحة. اكتب المبلغ مثل 1250 أو 1.25',
    tooPrecise: 'استخدم خانتين عشريتين كحد أقصى.',
    tooLarge: 'المبلغ كبير جدًا.',
  },
};
