import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formatCoordinates } from "@/core/coordinates";
import { parsePin } from "@/screens/trips/editor/parsePin";

const SEED = { seed: 4712, numRuns: 300 };

function getResultText(text: string) {
  const { pin, error } = parsePin(text);
  return pin ? formatCoordinates(pin) : error;
}

describe("accepted spellings", () => {
  test.each([
    "47.525, -120.82",
    "47.525,-120.82",
    "  47.525   -120.82\n",
    "47.525\t-120.82",
    "(+47.525, −120.82)",
    "47.525°, –120.82°",
    "47,525; -120,82",
    "47,525, -120,82",
    "47,525 -120,82",
    "47.525° N, 120.82° W",
    "47.525n 120.82w",
    "47.525 N, -120.82 W",
    "47.525, 120.82 W",
    "N47.525 W120.82",
    "120.82 W, 47.525 N",
    "Lat: 47.525, Long: -120.82",
    "latitude 47.525 longitude -120.82",
    "lng=-120.82 lat=47.525",
    `47°31'30.0"N 120°49'12.0"W`,
    "47°31′30″N 120°49′12″W",
    "47º 31’ 30” N / 120º 49’ 12’’ W",
    "47 31 30 N 120 49 12 W",
    "47:31:30 -120:49:12",
    "N 47° 31.500' W 120° 49.200'",
    "47 31.5, -120 49.2",
    "https://www.google.com/maps/@47.525,-120.82,15z",
    "https://www.google.com/maps/place/Lake/@47.6,-120.9,13z/data=!4m6!8m2!3d47.525!4d-120.82!16s",
    "https://www.google.com/maps/search/?api=1&query=47.525%2C-120.82",
    "https://www.google.com/maps/search/47.525,+-120.82?entry=tts",
    "Dropped pin https://maps.apple.com/?ll=47.525,-120.82&q=Camp",
    "https://maps.apple.com/place?coordinate=47.525,-120.82&name=Camp",
    "https://www.openstreetmap.org/?mlat=47.525&mlon=-120.82#map=9/47.1/-120.1",
    "https://www.openstreetmap.org/#map=15/47.525/-120.82",
    "https://caltopo.com/map.html#ll=47.525,-120.82&z=14",
    "https://www.google.com/maps/dir/47.6062,-122.3321/47.525,-120.82/@47.56,-121.58,9z",
    "https://www.google.com/maps/dir//47.525,-120.82",
    "https://www.google.com/maps/dir/?api=1&origin=47.6,-122.3&destination=47.525,-120.82",
    "https://www.google.com/maps/dir/47.6,-122.3/Lake/@47.5,-121.5,9z/data=!4m9!1m0!1m5!2m2!1d-120.82!2d47.525!3e0",
    "https://maps.apple.com/?saddr=47.6,-122.3&daddr=47.525,-120.82",
    "https://www.openstreetmap.org/directions?from=&to=47.525%2C-120.82",
    "https://www.openstreetmap.org/directions?route=47.6%2C-122.3%3B47.525%2C-120.82#map=9/47.5/-121.5",
    "geo:47.525,-120.82?z=11",
    "geo:0,0?q=47.525,-120.82(Camp)",
  ])("%s", text => {
    expect(getResultText(text)).toBe("47.525, -120.82");
  });

  test.each([
    ["10T 664000E 5266000N", 47.5267, -120.8213],
    ["UTM 10 t 0664000mE, 5266000mN", 47.5267, -120.8213],
    ["11S 500000 4000000", 36.1447, -117],
    ["18S 500000 8500000", -13.5685, -75],
  ])("the grid reference %s", (text, lat, lon) => {
    expect(parsePin(text).pin).toEqual({
      lat: expect.closeTo(lat, 3),
      lon: expect.closeTo(lon, 3),
    });
  });

  test("a minus sign on zero degrees applies to the minutes", () => {
    expect(getResultText("51° 30', -0° 30'")).toBe("51.5, -0.5");
  });

  test("blank text is no pin and no error", () => {
    expect(parsePin("  ")).toEqual({ pin: null });
  });
});

describe("refused text", () => {
  test.each([
    "47.525",
    "47,525",
    "47° 31.5'",
    "47 31.5 N",
    "47.5, -120.8, 1500",
    "47.5 N, 12.8 S",
    "47°61'N 120°49'W",
    "47.5 - 120.8",
    "61T 664050 5266130",
    "Stuart Lake",
  ])("%s is not a pair of coordinates", text => {
    expect(getResultText(text)).toMatch(/^Enter a latitude and a longitude/);
  });

  test.each([
    ["-120.82, 47.525", /^Latitude comes first/],
    ["47.525, -190", /^Longitude must be between/],
    ["https://maps.app.goo.gl/Ab12Cd34", /^That link doesn't include coordinates/],
    ["geo:0.0,0.0?q=Trailhead", /^That link doesn't include coordinates/],
    [
      "https://www.google.com/maps/dir/47.6,-122.3/Lake/@47.56,-121.58,9z",
      /^That link doesn't include coordinates/,
    ],
    ["geo:0,0?q=Stuart+Lake", /^That link doesn't include coordinates/],
  ])("%s gets a message that names the cause", (text, expected) => {
    expect(getResultText(text)).toMatch(expected);
  });
});

describe("properties", () => {
  const pinArbitrary = fc.record({
    lat: fc.integer({ min: -90e6, max: 90e6 }).map(microdegrees => microdegrees / 1e6),
    lon: fc.integer({ min: -180e6, max: 180e6 }).map(microdegrees => microdegrees / 1e6),
  });

  function formatSexagesimal(angle: number, [positive, negative]: string) {
    const centiseconds = Math.round(Math.abs(angle) * 360_000);
    const degrees = Math.floor(centiseconds / 360_000);
    const minutes = Math.floor(centiseconds / 6000) % 60;
    return `${degrees}°${minutes}'${(centiseconds % 6000) / 100}"${angle < 0 ? negative : positive}`;
  }

  test.each([
    ["decimal degrees", formatCoordinates],
    [
      "degrees, minutes and seconds",
      ({ lat, lon }) => `${formatSexagesimal(lat, "NS")} ${formatSexagesimal(lon, "EW")}`,
    ],
  ])("any pin survives a round trip through %s", (_name, formatPin) => {
    fc.assert(
      fc.property(pinArbitrary, pin => {
        expect(parsePin(formatPin(pin)).pin).toEqual({
          lat: expect.closeTo(pin.lat, 4),
          lon: expect.closeTo(pin.lon, 4),
        });
      }),
      SEED,
    );
  });

  test("any text gives an error or a pin within range", () => {
    const tokenArbitrary = fc.constantFrom(..."47|120|999|0|.5|,| |, |-|°|'|N|W".split("|"));
    const textArbitrary = fc.string({ unit: tokenArbitrary }).filter(text => text.trim() !== "");
    fc.assert(
      fc.property(textArbitrary, text => {
        const { pin, error } = parsePin(text);
        return pin ? Math.abs(pin.lat) <= 90 && Math.abs(pin.lon) <= 180 : error !== undefined;
      }),
      { ...SEED, numRuns: 5000 },
    );
  });
});
