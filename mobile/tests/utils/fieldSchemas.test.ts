import {
  createIntegerSchema,
  createRequiredTextSchema,
  phoneNumberSchema,
} from '@/utils/fieldSchemas';

test('text made of direction marks and spaces counts as empty', () => {
  expect(createRequiredTextSchema(80).safeParse('\u200F \u200B').success).toBe(false);
});

test.each([
  ['19991', true],
  ['1999', false],
])('the phone number %p has success=%s', (text, expectedSuccess) => {
  expect(phoneNumberSchema.safeParse(text).success).toBe(expectedSuccess);
});

test('a quantity accepts extended Arabic-Indic digits', () => {
  expect(createIntegerSchema(0, 999).parse(' ۲۰ ')).toBe(20);
});
