/** Uploads of a chosen weight, for trying the limits and for the benchmark. */
import sharp from 'sharp';

/** A closed, jagged shore. */
export function shoreOf(points: number): number[][] {
  return Array.from({ length: points }, (_, step) => {
    const angle = (step / (points - 1)) * 2 * Math.PI;
    const radius = 0.05 * (1 + 0.2 * Math.sin(angle * 9) + 0.01 * Math.sin(angle * 700));
    const position = [16 + 2 * radius * Math.cos(angle), 59 + radius * Math.sin(angle)];
    return position.map((degrees) => Number(degrees.toFixed(7)));
  });
}

export function memberListOf(rows: number): string {
  const members = Array.from({ length: rows }, (_, n) => `Medlem ${n};medlem${n}@example.com`);
  return ['Namn;E-post', ...members].join('\r\n');
}

/** Progressive, so that a decoder must hold all of it at once. */
export function photoOf(pixels: number): Promise<Buffer> {
  const side = Math.sqrt(pixels);
  const size = { width: Math.floor(side), height: Math.floor(side) };
  return sharp({ create: { ...size, channels: 3, background: 'teal' } })
    .jpeg({ progressive: true })
    .toBuffer();
}

export async function sendFile(url: string, token: string, content: string | Uint8Array) {
  const body = new FormData();
  body.append('file', new Blob([Buffer.from(content)]), 'file');
  const headers = { authorization: `Bearer ${token}` };
  return (await fetch(url, { method: 'POST', body, headers })).json();
}
