import type { Arabic } from '../types';

export const account: Arabic<'account'> = {
  title: 'الحساب',
  alertsHint: 'تأكد أن هاتفك يرنّ للطلبات',
  exitHeading: 'المغادرة والحذف',
  version: 'جرس، الإصدار {{version}}',
  name: { title: 'تغيير الاسم', hint: 'يظهر هذا الاسم لفريقك.' },
  language: { title: 'اللغة', hint: 'يُعاد تشغيل جرس باللغة التي تختارها.' },
  password: {
    title: 'تغيير كلمة المرور',
    current: 'كلمة المرور الحالية',
    otherDevices: 'سيُسجَّل خروجك من الهواتف الأخرى، ولن ترنّ للطلبات حتى تسجّل الدخول عليها من جديد.',
    done: 'تم تغيير كلمة المرور',
  },
  stores: {
    title: 'متاجرك',
    empty: 'انضم إلى متجر برمز دعوة، أو أضف متجرك.',
    join: 'انضمام لمتجر',
    add: 'إضافة متجر',
  },
  signOut: {
    label: 'تسجيل الخروج',
    unsentTitle_zero: 'لا رسائل بانتظار الإرسال',
    unsentTitle_one: 'رسالة واحدة لم تُرسل',
    unsentTitle_two: 'رسالتان لم تُرسلا',
    unsentTitle_few: '{{count}} رسائل لم تُرسل',
    unsentTitle_many: '{{count}} رسالة لم تُرسل',
    unsentTitle_other: '{{count}} رسالة لم تُرسل',
    unsentMessage: 'تسجيل الخروج يحذف الرسائل غير المرسلة، فلن تصل إلى عملائك.',
    confirm: 'حذف وتسجيل الخروج',
    cancel: 'البقاء في الحساب',
  },
  storeExit: {
    title: 'مغادرة متجر أو أرشفته',
    ownerHint: 'لمغادرة متجر تملكه، انقل ملكيته أولًا إلى أحد أعضاء الفريق. ولإغلاقه نهائيًا، أرشفه.',
    empty: 'ليس لديك متاجر',
  },
  leave: {
    label: 'مغادرة المتجر',
    title: 'مغادرة {{store}}؟',
    message: 'لن تصلك طلباته ولا تنبيهاته، وستحتاج إلى دعوة جديدة للعودة.',
    done: 'غادرت {{store}}',
  },
  archive: {
    label: 'أرشفة المتجر',
    title: 'أرشفة {{store}}؟',
    message:
      'يُغلق المتجر نهائيًا ولن تدخله أنت ولا فريقك. احفظ أولًا ما تحتاجه من كشوف وفواتير. لا يمكن التراجع عن ذلك.',
    done: 'تمت أرشفة {{store}}',
  },
  deletion: {
    title: 'حذف الحساب',
    irreversible: 'لا يمكن التراجع عن الحذف.',
    consequences:
      'يُمحى اسمك وبريدك وكلمة مرورك، وتخرج من كل المتاجر. تحتفظ المتاجر بطلباتها ورسائلها.',
    passwordHint: 'أدخل كلمة مرورك لنتأكد أنك صاحب الحساب.',
    confirmTitle: 'حذف حسابك؟',
    confirm: 'حذف نهائي',
    done: 'تم حذف حسابك',
    blockedTitle_zero: 'لا تملك أي متجر',
    blockedTitle_one: 'ما زلت تملك متجرًا',
    blockedTitle_two: 'ما زلت تملك متجرين',
    blockedTitle_few: 'ما زلت تملك {{count}} متاجر',
    blockedTitle_many: 'ما زلت تملك {{count}} متجرًا',
    blockedTitle_other: 'ما زلت تملك {{count}} متجر',
    blockedMessage:
      'لا بد لكل متجر من مالك. انقل ملكيته إلى أحد أعضاء الفريق أو أرشفه، ثم احذف حسابك من هنا.',
  },
  accessLoss: {
    membership: 'لم يعد بإمكانك الدخول إلى {{store}}.',
    permissions: 'لم تعد لديك صلاحية {{permissions}} في {{store}}.',
    ownership: 'لم تعد مالك {{store}}.',
  },
};
