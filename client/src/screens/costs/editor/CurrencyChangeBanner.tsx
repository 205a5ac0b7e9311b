import alertIcon from "@iconify-icons/mdi/alert-outline";
import { type ReactNode, useState } from "react";
import { Banner } from "@/components/feedback/Banner";

/** Appears if the trip's currency changes while a cost form is open. */
export function CurrencyChangeBanner({ currency }: { currency: string }): ReactNode {
  const [initialCurrency] = useState(currency);
  if (currency === initialCurrency) return null;
  return (
    <Banner
      icon={alertIcon}
      message={`This trip's costs are now in ${currency}, not ${initialCurrency}. Check the amount.`}
    />
  );
}
