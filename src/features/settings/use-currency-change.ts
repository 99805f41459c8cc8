import { useFormValue } from '@/src/components/forms';

import type { ShopForm } from './shop-form';
import { usualRounding } from './shop-region';

/** Returns a setter for `currency` that also updates `roundTo`, unless the owner has chosen another step. */
export function useCurrencyChange(form: ShopForm): (currency: string) => void {
  const currency = useFormValue(form, 'currency');
  const roundTo = useFormValue(form, 'roundTo');

  return (newCurrency) => {
    form.set('currency', newCurrency);
    if (roundTo === usualRounding(currency)) form.set('roundTo', usualRounding(newCurrency));
  };
}
