/** A phone does not say where a link was opened from. */
export function getOwnReferrer(): string {
  return "";
}
