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
  signIn: {
    title: 'أهلًا بعودتك',
    subtitle: 'سجّل الدخول لمتابعة طلبات متجرك.',
    submit: 'تسجيل الدخول',
  },
  createAccount: {
    title: 'أنشئ حسابك',
    subtitle: 'وبعدها تجهّز متجرك.',
    submit: 'إنشاء حساب',
  },
};
