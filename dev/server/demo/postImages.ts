import sharp from 'sharp';

export type LampPalette = { wall: string; floor: string; shade: string };

function drawLamp(x: number, y: number, radius: number, shade: string): string {
  return `
    <path d="M${x - radius} ${y}H${x + radius}L${x + radius * 2.4} 600H${x - radius * 2.4}Z" fill="url(#beam)"/>
    <path d="M${x} 0V${y - radius}" stroke="#1b1b1f" stroke-width="5"/>
    <circle cx="${x}" cy="${y}" r="${radius * 0.3}" fill="#fff6d8"/>
    <rect x="${x - 12}" y="${y - radius - 20}" width="24" height="28" rx="4" fill="#c9a15a"/>
    <path d="M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${radius * 2} 0Z" fill="${shade}"/>`;
}

/** Draws `lampCount` pendant lamps in a row. */
export function drawLampPicture(lampCount: number, { wall, floor, shade }: LampPalette): Promise<Buffer> {
  const spacing = 1200 / (lampCount + 1);
  const lamps = Array.from({ length: lampCount }, (_value, index) =>
    drawLamp(spacing * (index + 1), index % 2 === 0 ? 250 : 320, Math.min(spacing * 0.36, 130), shade),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="600">
    <linearGradient id="beam" x2="0" y2="1">
      <stop stop-color="#ffe9a8" stop-opacity="0.55"/><stop offset="1" stop-color="#ffe9a8" stop-opacity="0"/>
    </linearGradient>
    <rect width="1200" height="600" fill="${wall}"/>
    <rect y="530" width="1200" height="70" fill="${floor}"/>
    ${lamps.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
