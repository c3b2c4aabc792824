import type { Arabic } from '../types';

export const store: Arabic<'store'> = {
  checklist: {
    title: 'جهّز متجرك',
    progress: '{{doneCount}} من {{stepCount}}',
    doneStep: '{{step}}: تم',
    hours: { title: 'حدّد ساعات العمل', hint: 'متجرك مفتوح طوال اليوم إلى أن تحدّدها.' },
    product: { title: 'أضف أول منتج', hint: 'ليجد العملاء ما يطلبونه.' },
    zone: { title: 'ارسم منطقة توصيل', hint: 'حدّد أين توصّل وبكم.' },
  },
};
