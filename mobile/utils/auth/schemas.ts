import { z } from 'zod';

import {
  createRequiredTextSchema,
  currentPasswordSchema,
  emailAddressSchema,
  newPasswordSchema,
} from '@/utils/fieldSchemas';

export const credentialsSchema = z.object({
  email: emailAddressSchema,
  password: currentPasswordSchema,
});

export const registrationSchema = z.object({
  displayName: createRequiredTextSchema(80),
  email: emailAddressSchema,
  password: newPasswordSchema,
});

export const recipientSchema = z.object({ email: emailAddressSchema });
