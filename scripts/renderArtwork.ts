import { execFileSync } from 'node:child_process';

import logo from '../assets/logo.json';

const IMAGE_SIZE_PIXELS = 1024;
const LOGO_CENTER = 12;

const MARK = `<path d="${logo.path}" fill="none" stroke="${logo.strokeColor}"
  stroke-width="${logo.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;

function drawTile(size: number, cornerRadius: number): string {
  const origin = LOGO_CENTER - size / 2;
  return `<linearGradient id="fill" x2="1" y2="1">
      <stop stop-color="${logo.gradientStart}"/><stop offset="1" stop-color="${logo.gradientEnd}"/>
    </linearGradient>
    <rect x="${origin}" y="${origin}" width="${size}" height="${size}" rx="${cornerRadius}" fill="url(#fill)"/>`;
}

/** Renders a square of `size` logo units around the logo's center. */
function renderImage(name: string, size: number, content: string): void {
  const origin = LOGO_CENTER - size / 2;
  execFileSync(
    'rsvg-convert',
    [`--width=${IMAGE_SIZE_PIXELS}`, `--output=assets/${name}.png`],
    {
      input: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${size} ${size}">${content}</svg>`,
    },
  );
}

// A launcher shows the central two thirds of an adaptive icon.
renderImage('icon-foreground', 48, MARK);
renderImage('icon-background', 48, drawTile(48, 0));
renderImage('splash', 32, drawTile(32, 8) + MARK);
