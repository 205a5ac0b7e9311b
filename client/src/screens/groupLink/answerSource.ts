import { atom } from "jotai";
import { getOwnReferrer } from "@/services/device/referrer";

/**
 * The address at which the user last gave or confirmed an answer: the link's own page, or where
 * they signed in. Anyone can write an address with an answer in it, so the app acts on one without
 * a further tap only if this holds the same token.
 */
export const answerSourceUrlAtom = atom(getOwnReferrer());
