import sharp from "sharp";

// Two peaks with a switchback trail, on a 1024-unit grid.
const MARK = `
  <mask id="trail">
    <rect width="1024" height="1024" fill="white"/>
    <path d="M560 770 668 660 520 580 612 500 566 452" fill="none" stroke="black" stroke-width="36" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <circle cx="300" cy="316" r="58" fill="white"/>
  <path d="M132 736 312 446 404 594 316 736Z" fill="white" opacity="0.7"/>
  <path d="M290 736 590 256 892 736Z" fill="white" mask="url(#trail)"/>`;

function drawTile(cornerRadius: number): string {
  return `<rect width="1024" height="1024" rx="${cornerRadius}" fill="#2563EB"/>${MARK}`;
}

const ICONS = [
  { file: "assets/icon.png", size: 1024, content: drawTile(0) },
  { file: "assets/splash-icon.png", size: 512, content: drawTile(230) },
  { file: "assets/favicon.png", size: 96, content: drawTile(200) },
  { file: "assets/notification-icon.png", size: 96, content: MARK },
  // Android crops an adaptive icon to its central 61%.
  {
    file: "assets/adaptive-icon.png",
    size: 1024,
    content: `<g transform="translate(190 180) scale(0.63)">${MARK}</g>`,
  },
  { file: "public/icon.png", size: 512, content: drawTile(0) },
];

for (const { file, size, content } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`;
  await sharp(Buffer.from(svg)).resize(size).png().toFile(file);
}
