import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

import { logoGeometry } from '@/lib/logo';
import { brandColors } from '@/theme.config';

const { size, cardPath, signalPath, signalStrokeWidth, signalDot } = logoGeometry;

const PNG_COLOR_TYPE_RGB = 2;

/** Keeps the card's corners inside Android's safe zone, a circle of 66/108 of the icon. */
const ADAPTIVE_ICON_SCALE = 0.42;

function drawLogo(cardColor: string, signalColor: string): string {
  return [
    `<path d="${cardPath}" fill="${cardColor}"/>`,
    `<path d="${signalPath}" fill="none" stroke="${signalColor}"`,
    ` stroke-width="${signalStrokeWidth}" stroke-linecap="round"/>`,
    `<circle cx="${signalDot.cx}" cy="${signalDot.cy}" r="${signalDot.r}" fill="${signalColor}"/>`,
  ].join('');
}

/** Android tints these icons by their alpha channel, so the signal is cut out of the card. */
function drawSilhouette(): string {
  const mask = `<mask id="logo">${drawLogo('white', 'black')}</mask>`;
  return `${mask}<rect width="${size}" height="${size}" fill="white" mask="url(#logo)"/>`;
}

function drawBackground(cornerRadius: number): string {
  return [
    '<linearGradient id="background" x2="0.6" y2="1">',
    `<stop stop-color="${brandColors.navy}"/><stop offset="1" stop-color="${brandColors.deepNavy}"/>`,
    '</linearGradient>',
    `<rect width="${size}" height="${size}" rx="${cornerRadius}" fill="url(#background)"/>`,
  ].join('');
}

function scaleAroundCenter(shapes: string, scale: number): string {
  const offset = (size * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${shapes}</g>`;
}

function buildSvg(shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${shapes}</svg>\n`;
}

function renderPng(shapes: string, widthPixels: number): Buffer {
  const renderer = new Resvg(buildSvg(shapes), {
    fitTo: { mode: 'width', value: widthPixels },
    font: { loadSystemFonts: false },
  });
  return renderer.render().asPng();
}

/** The App Store rejects an icon that has an alpha channel. */
function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });
}

/** Returns the content of each image by file name. */
export function buildLogoImages(): Record<string, Buffer | string> {
  const logo = drawLogo(brandColors.gold, brandColors.deepNavy);
  const silhouette = drawSilhouette();
  return {
    'icon.png': removeAlphaChannel(
      renderPng(drawBackground(0) + scaleAroundCenter(logo, 0.6), 1024),
    ),
    'adaptive-icon.png': renderPng(scaleAroundCenter(logo, ADAPTIVE_ICON_SCALE), 1024),
    'monochrome-icon.png': renderPng(scaleAroundCenter(silhouette, ADAPTIVE_ICON_SCALE), 1024),
    'notification-icon.png': renderPng(scaleAroundCenter(silhouette, 0.9), 96),
    'splash-icon.png': renderPng(logo, 1024),
    'favicon.png': renderPng(drawBackground(7) + scaleAroundCenter(logo, 0.72), 48),
    'logo.svg': buildSvg(logo),
  };
}
