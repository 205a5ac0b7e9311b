import { domainToASCII, domainToUnicode } from "node:url";

function convertDomain(email: string, convert: (domain: string) => string): string {
  // Node answers with an empty string for a domain that it cannot convert.
  return email.replace(/[^@]+$/, domain => convert(domain) || domain);
}

/** A browser sends an international domain as Punycode and a phone does not. Both are one account. */
export function toStoredEmail(email: string): string {
  return convertDomain(email, domainToASCII);
}

export function toDisplayedEmail(email: string): string {
  return convertDomain(email, domainToUnicode);
}
