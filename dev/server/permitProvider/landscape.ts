import { hash } from "node:crypto";
import type { SamplePermit } from "./samplePermits";
import { NIGHT, type Palette, SCENES, type Scene } from "./scenes";

export const PHOTOS_PER_PERMIT = 5;

const WIDTH = 1200;
const HEIGHT = 750;
const WATERLINE = 520;

type Point = [x: number, y: number];
type Random = (min: number, max: number) => number;

function createSeededRandom(seed: string): Random {
  let counter = 0;
  return (min, max) => {
    const fraction = hash("sha1", `${seed}:${counter++}`, "buffer").readUInt32BE() / 2 ** 32;
    return Math.round(min + fraction * (max - min));
  };
}

function buildRidgeLine(
  random: Random,
  shape: Scene["ridgeShape"],
  baseY: number,
  height: number,
): Point[] {
  const points: Point[] = [];
  for (let x = random(-260, -40); x < WIDTH + 300;) {
    const width = shape === "rolling" ? random(380, 560) : random(240, 400);
    const topY = baseY - random(height * 0.5, height) * (shape === "jagged" ? 1 : 0.75);
    const shoulderY = (baseY + topY) / 2 + random(-12, 12);
    const profiles: Record<Scene["ridgeShape"], Point[]> = {
      jagged: [
        [0.22, shoulderY],
        [0.48, topY],
        [0.7, shoulderY - 10],
      ],
      rolling: [
        [0.3, topY + 14],
        [0.5, topY],
        [0.72, shoulderY - 8],
      ],
      mesa: [
        [0.2, shoulderY + 10],
        [0.24, topY],
        [0.62, topY + 4],
        [0.67, shoulderY],
      ],
    };
    points.push([x, baseY + random(-10, 10)]);
    points.push(...profiles[shape].map(([fraction, y]): Point => [x + fraction * width, y]));
    x += width;
  }
  return points;
}

function drawRidge(points: Point[], fill: string): string {
  return `<polygon points="-300,${HEIGHT} ${points.join(" ")} ${WIDTH * 2},${HEIGHT}" fill="${fill}"/>`;
}

/** Whitens the part of the ridge `points` that is above an uneven snow line. */
function drawSnow(random: Random, points: Point[], opacity: number): string {
  const snowLine = Array.from({ length: 41 }, (_, index) => [index * 30, random(262, 306)]);
  return `<clipPath id="snow"><polygon points="0,0 ${snowLine.join(" ")} ${WIDTH},0"/></clipPath>
    <g clip-path="url(#snow)" opacity="${opacity}">${drawRidge(points, "white")}</g>`;
}

function drawSky(random: Random, { sky, isNight }: Palette): string {
  const stars = Array.from(
    { length: isNight ? 90 : 0 },
    () => `<circle cx="${random(0, WIDTH)}" cy="${random(0, 380)}" r="${random(8, 22) / 10}"/>`,
  );
  return `<linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${sky[0]}"/><stop offset="0.55" stop-color="${sky[1]}"/>
    </linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
    <g fill="white" opacity="0.92">
      <circle cx="${random(320, 880)}" cy="${random(170, 250)}" r="${random(34, 52)}"/>${stars.join("")}
    </g>`;
}

function drawWater(random: Random, water: "lake" | "river", { sky, ridges }: Palette): string {
  const x = random(500, 700);
  const outlines = {
    lake: `M0 ${WATERLINE}H${WIDTH}V${HEIGHT}H0Z`,
    river: `M${x} 560C${x + 190} 590 ${x - 260} 630 ${x - 170} ${HEIGHT}H${x + 230}
      C${x - 130} 650 ${x + 290} 596 ${x} 560Z`,
  };
  return `<linearGradient id="water" x2="0" y2="1">
      <stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${water === "lake" ? ridges[0] : sky[1]}"/>
    </linearGradient>
    <path d="${outlines[water]}" fill="url(#water)"/>`;
}

/** Draws the left foreground slope. The caller mirrors a second one. */
function drawSlope(random: Random, { hasTrees }: Scene): string {
  const topY = random(570, 630);
  const footX = random(400, 540);
  const trees = Array.from({ length: hasTrees ? 7 : 0 }, (_, index) => {
    const x = index * 48 + random(0, 30);
    const y = topY + (x / footX) * (HEIGHT - topY) + 12;
    return `<path transform="translate(${x} ${y}) scale(${random(10, 19) / 10})"
      d="M0-100 13-66H7L20-36H11L27-6H3V8H-3V-6H-27L-11-36H-20L-7-66H-13Z"/>`;
  });
  return `<path d="M0 ${topY}L${footX * 0.45} ${topY + random(20, 50)} ${footX} ${HEIGHT}H0Z"/>${trees.join("")}`;
}

/** Returns an SVG document that depends only on `permit` and `photoIndex`. */
export function drawLandscape(permit: SamplePermit, photoIndex: number): string {
  const random = createSeededRandom(`${permit.facilityId}:${photoIndex}`);
  const scene = SCENES[permit.scene];
  const firstIndex = Number(permit.facilityId) % scene.palettes.length;
  const dayPalettes = [...scene.palettes.slice(firstIndex), ...scene.palettes.slice(0, firstIndex)];
  const palette = dayPalettes[photoIndex] ?? NIGHT;
  const [farColor, middleColor, nearColor, foregroundColor] = palette.ridges;
  const farRidge = buildRidgeLine(random, scene.ridgeShape, 410, 240);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${drawSky(random, palette)}
    ${drawRidge(farRidge, farColor)}
    ${scene.hasSnow ? drawSnow(random, farRidge, palette.isNight ? 0.3 : 0.7) : ""}
    ${drawRidge(buildRidgeLine(random, scene.ridgeShape, 480, 150), middleColor)}
    ${drawRidge(buildRidgeLine(random, "rolling", 545, 110), nearColor)}
    ${scene.water ? drawWater(random, scene.water, palette) : ""}
    <g fill="${foregroundColor}">
      ${drawSlope(random, scene)}
      <g transform="translate(${WIDTH}) scale(-1 1)">${drawSlope(random, scene)}</g>
    </g>
  </svg>`;
}
