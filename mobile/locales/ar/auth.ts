import type { Arabic } from '../types';

export const auth: Arabic<'auth'> = {
  brand: {
    name: 'جرس',
    nameInOtherScript: 'Jaras',
    tagline: 'يوم متجرك كله في تطبيق واحد',
  },
  name: 'اسمك',
  email: 'البريد الإلكتروني',
  password: 'كلمة المرور',
  newPassword: 'كلمة المرور الجديدة',
  code: {
    invite: 'رمز الدعوة',
    reset: 'الرمز المرسل إلى بريدك',
    paste: 'لصق',
    incomplete: 'أكمل الخانات الست.',
    notInClipboard: 'انسخ الرمز أولًا ثم اضغط «لصق».',
  },
  signIn: {
    title: 'أهلًا بعودتك',
    subtitle: 'سجّل الدخول لمتابعة طلبات متجرك.',
    submit: 'تسجيل الدخول',
    forgotPassword: 'نسيت كلمة المرور؟',
    useInvite: 'لديّ رمز دعوة',
  },
  createAccount: {
    title: 'أنشئ حسابك',
    subtitle: 'وبعدها تجهّز متجرك.',
    submit: 'إنشاء حساب',
  },
  invite: {
    title: 'انضم إلى فريق متجرك',
    subtitle: 'أدخل الرمز الذي وصلك من صاحب المتجر.',
    hasAccount: 'لديّ حساب بالفعل',
    emailRegistered: 'لهذا البريد حساب بالفعل. أدخل كلمة مروره.',
    submit: 'انضم إلى المتجر',
  },
  resetRequest: {
    title: 'استعادة كلمة المرور',
    subtitle: 'سنرسل إلى بريدك رمزًا من 6 أرقام.',
    submit: 'إرسال الرمز',
  },
  reset: {
    title: 'افتح بريدك',
    subtitle: 'إن كان {{email}} مسجّلًا فسيصلك رمز صالح لمدة 15 دقيقة.',
    submit: 'حفظ وتسجيل الدخول',
    resend: 'إرسال رمز جديد',
    resent: 'أرسلنا رمزًا جديدًا',
    changeEmail: 'استخدام بريد آخر',
  },
};
