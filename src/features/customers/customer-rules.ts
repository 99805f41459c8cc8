import { field } from '@/core/fields';
import { rule } from '@/src/components/forms';

export const NAME_AND_PHONE = {
  name: rule.text(field.name),
  phone: rule.optional(rule.text(field.shortText)),
};
