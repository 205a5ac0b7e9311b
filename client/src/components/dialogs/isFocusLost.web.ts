/** True if the element that had the keyboard focus was removed, or hidden with its screen. */
export function isFocusLost(): boolean {
  const { activeElement, body } = document;
  if (!activeElement || activeElement === body) return true;
  return activeElement.closest("[data-covered=true]") !== null;
}
