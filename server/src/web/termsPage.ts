import type { Page } from "./page";

export function buildTermsPage(supportEmail: string): Page {
  return {
    title: "Terms of use",
    blocks: [
      "Trailmuster helps friends plan trips together, free of charge. By signing in or accepting these terms in the app, you agree to them. You must be at least 13, or the age your country requires for an account.",
      { heading: "What you post" },
      "What you write or upload stays yours. You let us store it and show it to the people you share it with. There is no tolerance for objectionable content or abusive behavior. Do not:",
      {
        items: [
          "harass, threaten or demean anyone, or encourage violence or self-harm;",
          "post sexually explicit material, or anything that exploits or endangers a child;",
          "post anything unlawful, or that you have no right to share, including other people's private details;",
          "impersonate someone, send spam or defraud anyone;",
          "disrupt the service, or try to reach trips and accounts that aren't yours.",
        ],
      },
      { heading: "Reporting and blocking" },
      "Tap a chat message to report it or block its sender. Write to us about anything else. We review reports, and may remove content and suspend the account that posted it. If you think we got it wrong, write to us.",
      { heading: "Your safety outdoors" },
      "Trailmuster is not an emergency service, and nobody monitors your trip. Permit and lottery details come from Recreation.gov and can be wrong or late, and an alert can fail to arrive. Check dates and rules with the agency. We are not affiliated with Recreation.gov.",
      { heading: "No warranty" },
      "The service is provided as it is, and may change or be unavailable. It moves no money. As far as the law allows, we are not liable for losses that come from using it. Nothing here limits rights that the law gives you.",
      { heading: "Leaving" },
      "You can download your data and delete your account in Settings at any time.",
      { linkLabel: "Privacy", url: "/privacy" },
      { heading: "Contact" },
      { linkLabel: supportEmail, url: `mailto:${supportEmail}` },
    ],
  };
}
