import { parseAmount } from "@trailmuster/contract/amountParser";
import { MAX_AMOUNT } from "@trailmuster/contract/costs";
import * as z from "zod";

/** Reads typed text as an amount of `currency`. */
export function createAmountTextSchema(currency: string): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const parsed = parseAmount(text, currency);
    if (parsed.isValid) return parsed.amount;
    context.addIssue({ code: "custom", message: parsed.message });
    return z.NEVER;
  });
}

/** For a preview while the user types: text that is not yet an amount counts as zero. */
export function parseAmountOrZero(text: string, currency: string): number {
  const parsed = parseAmount(text, currency);
  return parsed.isValid && Math.abs(parsed.amount) <= MAX_AMOUNT ? parsed.amount : 0;
}
