// The globals beyond ECMAScript that the contract may use. Node, browsers and Expo all have them.

declare class URLSearchParams {
  constructor(init: string | Record<string, string>);
  get(name: string): string | null;
}
