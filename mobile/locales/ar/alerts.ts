import type { Arabic } from '../types';

export const alerts: Arabic<'alerts'> = {
  channels: { orders: 'الطلبات الجديدة', updates: 'الرسائل والتحديثات' },
  permission: {
    undetermined: {
      title: 'فعّل تنبيهات الطلبات',
      message: 'اسمح بالإشعارات لتسمع الطلبات الجديدة والتطبيق مغلق.',
    },
    denied: {
      title: 'الإشعارات متوقفة',
      message: 'لن تصلك التنبيهات إلا والتطبيق مفتوح. اضغط لتفعيلها من الإعدادات.',
    },
  },
  inbox: {
    title: 'الإشعارات',
  },
};
