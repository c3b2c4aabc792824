import type { Arabic } from '../types';

export const preparation: Arabic<'preparation'> = {
  title: 'وقت التحضير',
  usual: { label: 'الوقت المعتاد', hint: 'يقترحه جرس إلى أن يتعلّم من طلباتك' },
  busyExtra: { label: 'زيادة عند الانشغال', hint: 'تُضاف إلى الوقت المقترح' },
  autoReject: {
    label: 'الرفض التلقائي',
    hint: 'يرفض الطلب الذي لا يرد عليه أحد',
    timeout: 'الرفض بعد',
    timeoutHint: 'من لحظة وصول الطلب',
    waitingOrdersHint: 'الطلبات التي تنتظر الآن تأخذ المهلة كاملة من لحظة الحفظ.',
  },
  stats: {
    title: 'آخر 14 يومًا',
    onTime: 'في الموعد',
    onTimeShare: '{{share}} في الموعد',
    averagePromisedMinutes: 'الموعود',
    averageActualMinutes: 'الفعلي',
    noOrders: 'لا طلبات',
    orders_zero: 'لا طلبات',
    orders_one: 'طلب واحد',
    orders_two: 'طلبان',
    orders_few: '{{count}} طلبات',
    orders_many: '{{count}} طلبًا',
    orders_other: '{{count}} طلب',
    slowestHours: 'أبطأ الساعات',
    emptyTitle: 'لا توجد بيانات بعد',
    emptyHint: 'بعد تجهيز طلباتك ترى هنا الوقت الذي وعدت به والوقت الفعلي.',
  },
};
