/** A module of `@iconify-icons/mdi`. Importing icons one by one ships only those in use. */
export interface IconData {
  body: string;
}
