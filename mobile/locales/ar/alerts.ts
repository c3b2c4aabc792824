import type { Arabic } from '../types';

export const alerts: Arabic<'alerts'> = {
  channels: { orders: 'الطلبات الجديدة', updates: 'الرسائل والتحديثات' },
  banner: {
    newOrder: 'طلب جديد {{number}}',
    newOrders_zero: 'لا طلبات جديدة',
    newOrders_one: 'طلب جديد',
    newOrders_two: 'طلبان جديدان',
    newOrders_few: '{{count}} طلبات جديدة',
    newOrders_many: '{{count}} طلبًا جديدًا',
    newOrders_other: '{{count}} طلب جديد',
    justArrived: 'قبل لحظات',
    waiting: 'بالانتظار منذ {{duration}}',
    mute: 'كتم',
    unmute: 'إلغاء الكتم',
  },
  overdue: 'تأخر الطلب {{number}} عن موعده',
  permission: {
    granted: { status: 'مسموحة', message: 'هذا الهاتف يسمح لجرس بعرض التنبيهات.' },
    undetermined: {
      title: 'فعّل تنبيهات الطلبات',
      status: 'لم تُفعّل بعد',
      message: 'اسمح بالإشعارات لتسمع الطلبات الجديدة وأنت خارج التطبيق.',
      action: 'السماح بالإشعارات',
    },
    denied: {
      title: 'الإشعارات متوقفة',
      status: 'متوقفة',
      message: 'لن تصلك التنبيهات إلا والتطبيق مفتوح. فعّلها من إعدادات الهاتف.',
      action: 'فتح إعدادات الهاتف',
    },
  },
  inbox: {
    title: 'الإشعارات',
    unread: 'غير مقروء',
    unreadCount_zero: 'لا جديد',
    unreadCount_one: 'إشعار جديد',
    unreadCount_two: 'إشعاران جديدان',
    unreadCount_few: '{{count}} إشعارات جديدة',
    unreadCount_many: '{{count}} إشعارًا جديدًا',
    unreadCount_other: '{{count}} إشعار جديد',
    allRead: 'لا جديد',
    markAllRead: 'تحديد الكل كمقروء',
    emptyTitle: 'لا توجد إشعارات بعد',
    emptyHint: 'ستظهر تنبيهات متجرك هنا.',
    view: 'عرض',
    noAccess: 'لم تعد لديك صلاحية لفتح هذا. راجع مالك المتجر.',
  },
  check: {
    title: 'فحص التنبيهات',
    connection: {
      title: 'الاتصال',
      live: { status: 'متصل', detail: 'تصلك الطلبات لحظة إرسالها.' },
      polling: { status: 'يعيد الاتصال', detail: 'ما زالت الطلبات تصلك، وقد تتأخر بضع ثوانٍ.' },
      offline: {
        status: 'غير متصل',
        detail: 'لا تصل الطلبات إلى هذا الهاتف. تأكد من الواي فاي أو بيانات الجوال.',
      },
    },
    push: {
      title: 'عند إغلاق التطبيق',
      available: { status: 'مفعّلة', detail: 'تُرسل التنبيهات إلى هذا الهاتف حتى وهو مقفل.' },
      blocked: { status: 'محظورة', detail: 'اسمح بالإشعارات أعلاه لتصلك هذه التنبيهات.' },
      noToken: {
        status: 'غير مفعّلة',
        detail: 'تعذّر تسجيل هذا الهاتف للتنبيهات. اترك جرس مفتوحًا حتى يتم التسجيل.',
      },
      noGateway: {
        status: 'غير متاحة',
        detail: 'لم تفعّل المنصة التنبيهات خارج التطبيق. اترك جرس مفتوحًا أثناء العمل.',
      },
      unknown: { status: 'غير معروف', detail: 'تعذّر الفحص. اترك جرس مفتوحًا للاحتياط.' },
    },
    sound: {
      title: 'صوت الطلب الجديد',
      detail: 'يرنّ حتى في الوضع الصامت، بمستوى صوت الوسائط. شغّله وارفع الصوت.',
      play: 'تشغيل الصوت',
    },
  },
  test: {
    send: 'إرسال تنبيه تجريبي',
    title: 'تنبيه تجريبي',
    body: 'هذا صوت الطلب الجديد.',
    sentRemotely: 'تم الإرسال. يصلك خلال ثوانٍ.',
    sentLocally: 'ظهر التنبيه التجريبي. اترك جرس مفتوحًا لتصلك الطلبات.',
    soundOnly: 'الإشعارات متوقفة، فتم تشغيل الصوت فقط.',
  },
  crash: {
    title: 'توقف جرس عن العمل',
    hint: 'طلباتك محفوظة، لكن لن يرنّ هذا الهاتف للطلبات الجديدة حتى تعيد تشغيل التطبيق.',
    restart: 'إعادة تشغيل جرس',
  },
};
