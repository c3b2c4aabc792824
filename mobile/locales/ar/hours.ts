import type { Arabic } from '../types';

export const hours: Arabic<'hours'> = {
  availability: {
    alwaysOpen: 'مفتوح 24 ساعة',
    outsideHours: 'خارج الدوام',
    opensAt: '{{reason}}، يفتح {{time}}',
    until: {
      open: 'مفتوح حتى {{time}}',
      busy: 'مشغول حتى {{time}}',
      closed: 'مغلق حتى {{time}}',
    },
    untilChanged: { busy: 'مشغول حتى تغيّر الحالة', closed: 'مغلق حتى تعيد فتحه' },
  },
  status: {
    title: 'حالة المتجر',
    open: 'مفتوح',
    busy: 'مشغول',
    closed: 'مغلق',
    unknown: 'الحالة',
    current: 'الآن',
    saved: 'تم تغيير الحالة إلى {{status}}',
    offline: 'اتصل بالإنترنت لتغيير الحالة.',
    overriddenByHours: 'المتجر مغلق الآن حسب ساعات العمل، وتغيير الحالة لا يفتحه.',
    hints: {
      open: 'استقبال الطلبات في ساعات العمل',
      busy: 'يستمر استقبال الطلبات',
      busyExtra: 'استقبال الطلبات مع زيادة {{duration}}',
      closed: 'إيقاف الطلبات الجديدة',
    },
    durations: {
      thirty_minutes: 'نصف ساعة',
      one_hour: 'ساعة',
      rest_of_today: 'بقية اليوم',
      untilChanged: 'حتى أغيّرها',
    },
    endsAt: 'حتى {{time}}',
    noEndTime: 'بلا وقت محدد',
  },
};
