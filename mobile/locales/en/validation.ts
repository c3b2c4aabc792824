export const validation = {
  required: 'Fill in this field.',
  tooLong: 'Use {{max}} characters at most.',
  integer: 'Enter a whole number from {{min}} to {{max}}.',
  email: 'Enter a full e-mail address.',
  phone: 'Enter a phone number with 5 to 15 digits.',
  password: 'Use at least 8 characters.',
  amount: {
    invalid: 'Enter an amount such as 12.50.',
    ambiguous: 'The comma is unclear. Write it like 1250 or 1.25.',
    tooPrecise: 'Use 2 decimals at most.',
    tooLarge: 'This amount is too large.',
  },
};
