export const auth = {
  brand: {
    name: 'Jaras',
    nameInOtherScript: 'جرس',
    tagline: "Your store's day, in one app",
  },
  name: 'Your name',
  email: 'E-mail',
  password: 'Password',
  signIn: {
    title: 'Welcome back',
    subtitle: "Sign in to see your store's orders.",
    submit: 'Sign in',
  },
  createAccount: {
    title: 'Create your account',
    subtitle: "Next, you'll set up your store.",
    submit: 'Create account',
  },
};
