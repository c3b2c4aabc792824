import type { Arabic } from '../types';

export const orders: Arabic<'orders'> = {
  stages: {
    new: 'جديد',
    preparing: 'قيد التحضير',
    ready: 'جاهز',
    out_for_delivery: 'خرج للتوصيل',
    delivered: 'تم التوصيل',
    picked_up: 'تم الاستلام',
    rejected: 'مرفوض',
    cancelled: 'ملغى',
  },
};
