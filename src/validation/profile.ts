import { z } from 'zod';
import { currencySchema, nameSchema } from '@/core/records/fields';

export const profileFormSchema = z.object({ name: nameSchema, currency: currencySchema });
