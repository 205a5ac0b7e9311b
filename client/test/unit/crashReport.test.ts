import { expect, test } from "vitest";
import { describeCrash } from "@/core/crashReport";

function createError(message: string, frame: string) {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${frame}` });
}

test.each([
  ["V8", "    at render (https://trips.example/js/index-0a1b.js:12:345)", "index-0a1b.js:12:345"],
  [
    "JavaScriptCore",
    "render@https://trips.example/js/index-0a1b.js:12:345",
    "index-0a1b.js:12:345",
  ],
  [
    "Hermes on Android",
    "    at render (address at index.android.bundle:1:9876)",
    "index.android.bundle:1:9876",
  ],
  [
    "Hermes on iOS",
    "    at render (address at /var/Trailmuster.app/main.jsbundle:1:9876)",
    "main.jsbundle:1:9876",
  ],
])("a frame of %s is reduced to its position", (_engine, frame, expectedFrame) => {
  expect(describeCrash(createError("failed", frame))).toEqual({
    errorName: "TypeError",
    frames: [expectedFrame],
  });
});

test("a message that resembles a frame is dropped", () => {
  expect(describeCrash(createError("private.js:1:2", "")).frames).toEqual([]);
});

test("a page URL with an invite code is dropped", () => {
  const error = createError("failed", "    at https://trips.example/join/ABCD2345:1:2");
  expect(describeCrash(error).frames).toEqual([]);
});

test("a thrown string is reported by its type alone", () => {
  expect(describeCrash("Meet at six")).toEqual({ errorName: "string", frames: [] });
});
