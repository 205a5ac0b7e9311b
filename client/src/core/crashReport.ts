import { type CrashReport, MAX_STACK_FRAMES } from "@trailmuster/contract/diagnostics";
import { ApiError } from "@trailmuster/contract/errors";

// Matches the end of a frame in V8, JavaScriptCore, SpiderMonkey and Hermes.
const FRAME_POSITION = /[\w.-]{1,90}\.(?:js|jsbundle|bundle):\d+:\d+(?=\)?$)/gm;

/** Keeps the error's name and code positions. The message is dropped: it can quote user content. */
export function describeCrash(error: unknown): Pick<CrashReport, "errorName" | "frames"> {
  if (!(error instanceof Error)) return { errorName: typeof error, frames: [] };
  const frames = error.stack?.replace(error.message, "").match(FRAME_POSITION) ?? [];
  // Every ApiError has the same frames.
  const errorName =
    error instanceof ApiError ? `${error.name}_${error.status}_${error.code}` : error.name;
  return { errorName, frames: frames.slice(0, MAX_STACK_FRAMES) };
}
