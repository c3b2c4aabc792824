import type { Arabic } from '../types';

export const finance: Arabic<'finance'> = {
  ticket: {
    title: 'إيصال الطلب',
    print: 'طباعة',
    printHint: 'بمقاس ورق الإيصالات 80 مم',
    share: 'مشاركة كملف PDF',
    shareHint: 'أرسله للمطبخ أو للمندوب',
    note: 'ملاحظة العميل',
    failed: 'تعذّرت طباعة الإيصال أو مشاركته.',
  },
};
