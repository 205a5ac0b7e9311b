import { expect, test } from "vitest";
import { formatClockTime, parseClockTime } from "@/core/clockTime";

test.each([
  ["6:30 pm", "18:30"],
  [" 6P ", "18:00"],
  ["6:30\u202fp.m.", "18:30"],
  ["630am", "06:30"],
  ["18.30", "18:30"],
  ["0630", "06:30"],
  ["12 am", "00:00"],
  ["12:15 pm", "12:15"],
  ["Noon", "12:00"],
])("%j reads as %s", (text, time) => {
  expect(parseClockTime(text)).toEqual({ time });
});

test.each(["24:00", "7:60", "14 am", "after lunch", "6:3"])("%j is no time", text => {
  expect(parseClockTime(text)).toEqual({ error: "Type a time such as 7:30 AM or 19:30." });
});

test("a time in either half of the day asks which", () => {
  expect(parseClockTime("7:30")).toEqual({ error: "Add AM or PM to 7:30." });
});

test("every hour reads back as it is displayed", () => {
  for (let hour = 0; hour < 24; hour++) {
    const time = `${String(hour).padStart(2, "0")}:05`;
    expect(parseClockTime(formatClockTime(time))).toEqual({ time });
  }
});
