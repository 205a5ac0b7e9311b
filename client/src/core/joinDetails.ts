/** Returns "Kitchen · 2 lb", without the empty elements of `details`. */
export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}
