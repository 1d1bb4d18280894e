import sharp from 'sharp';

const COLORS = { table: [120, 84, 56], rim: [245, 245, 240], food: [214, 150, 60] };

/** Draws a filled bowl from above and returns it as a sharp pipeline. */
export function drawBowl({ width = 160, height = 120 } = {}) {
  const pixels = Buffer.alloc(width * height * 3);
  for (let index = 0; index < width * height; index += 1) {
    const distance = Math.hypot((index % width) - width / 2, index / width - height / 2) / height;
    let color = COLORS.table;
    if (distance < 0.45) color = COLORS.rim;
    if (distance < 0.35) color = COLORS.food;
    pixels.set(color, index * 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export async function encodePhoto(image) {
  return (await image.jpeg().toBuffer()).toString('base64');
}
