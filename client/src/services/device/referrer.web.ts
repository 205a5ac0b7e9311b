/** Returns the address of the page that linked here if it is one of this server's, otherwise "". */
export function getOwnReferrer(): string {
  return document.referrer.startsWith(`${window.location.origin}/`) ? document.referrer : "";
}
