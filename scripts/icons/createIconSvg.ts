import { getPaintHex, HUE_COUNT } from '../../src/model/colors';
import type { Circle } from '../../src/model/geometry';

export interface IconOptions {
  /** The disc's diameter as a fraction of the image's side. */
  readonly discScale: number;
  readonly background: 'gradient' | 'none';
  /** `silhouette` is the paint alone in white, which the system tints. */
  readonly artwork: 'disc' | 'silhouette' | 'none';
}

// Lengths are in units of the disc's radius.
const ARM_START_RADIUS = 0.1;
const ARM_END_RADIUS = 0.715;
const ARM_SWEEP_RAD = 2.5;
const HEAD_RADIUS = 0.108;
const SAMPLE_COUNT = 96;
const RIM_DOT_COUNT = 40;

function createPolarCircle(distance: number, angleRad: number, radius: number): Circle {
  return { x: distance * Math.cos(angleRad), y: distance * Math.sin(angleRad), radius };
}

/** The cross-section of an arm, from its tail at `progress` 0 to its head at 1. */
function getArmCircle(progress: number): Circle {
  return createPolarCircle(
    ARM_START_RADIUS + (ARM_END_RADIUS - ARM_START_RADIUS) * progress ** 1.25,
    ARM_SWEEP_RAD * (progress ** 0.8 - 1),
    HEAD_RADIUS * (0.04 + 0.66 * progress ** 1.3 + 0.3 * progress ** 7),
  );
}

function createCircleSvg({ x, y, radius }: Circle, attributes = ''): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" ${attributes}/>`;
}

/** One streak of paint thrown from the center, with the drop that has left it. */
function createArmSvg(): string {
  const circles = Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) =>
    getArmCircle(index / SAMPLE_COUNT),
  );
  const segments = circles.slice(1).map((end, index) => {
    const start = circles[index]!;
    return `<path d="M${start.x} ${start.y}L${end.x} ${end.y}" stroke-width="${2 * end.radius}"/>`;
  });
  const drop = createCircleSvg(createPolarCircle(0.825, 0.2, 0.034), 'stroke="none"');
  return `<g stroke-linecap="round">${segments.join('')}${drop}</g>`;
}

function createPaintSvg(isSilhouette: boolean): string {
  const arm = createArmSvg();
  const arms = Array.from({ length: HUE_COUNT }, (_, index) => {
    const paint = isSilhouette ? '#FFF' : `url(#paint${index})`;
    return `
      <radialGradient id="paint${index}" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="0.7">
        <stop offset="0.08" stop-color="#FFF"/>
        <stop offset="0.42" stop-color="${getPaintHex((index + HUE_COUNT - 1) % HUE_COUNT)}"/>
        <stop offset="1" stop-color="${getPaintHex(index)}"/>
      </radialGradient>
      <g transform="rotate(${(index * 360) / HUE_COUNT - 162})" fill="${paint}" stroke="${paint}">${arm}</g>`;
  });
  return `${arms.join('')}<circle r="0.05" fill="#FFF"/>`;
}

function createDiscSvg(): string {
  const rimDots = Array.from({ length: RIM_DOT_COUNT - 1 }, (_, index) =>
    createCircleSvg(
      createPolarCircle(0.956, ((index + 1) / RIM_DOT_COUNT - 0.25) * 2 * Math.PI, 0.009),
    ),
  );
  return `
    <linearGradient id="rim" x2="0" y2="1">
      <stop stop-color="#5A5178"/><stop offset="1" stop-color="#2B2640"/>
    </linearGradient>
    <filter id="glow"><feGaussianBlur stdDeviation="0.035"/></filter>
    <circle r="1" fill="url(#rim)"/>
    <circle r="0.912" fill="#0C0B10"/>
    <g fill="#FFF" opacity="0.45">${rimDots.join('')}</g>
    <circle cy="-0.956" r="0.024" fill="#FFB454"/>
    <g filter="url(#glow)" opacity="0.35">${createPaintSvg(false)}</g>
    ${createPaintSvg(false)}`;
}

export function createIconSvg({ discScale, background, artwork }: IconOptions): string {
  const halfSide = 1 / discScale;
  const bounds = `x="${-halfSide}" y="${-halfSide}" width="100%" height="100%"`;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${-halfSide} ${-halfSide} ${2 * halfSide} ${2 * halfSide}">
      <linearGradient id="background" x2="0" y2="1">
        <stop stop-color="#2C2150"/><stop offset="1" stop-color="#0C0B10"/>
      </linearGradient>
      ${background === 'gradient' ? `<rect ${bounds} fill="url(#background)"/>` : ''}
      ${artwork === 'disc' ? createDiscSvg() : ''}
      ${artwork === 'silhouette' ? createPaintSvg(true) : ''}
    </svg>`;
}
