import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { renderSVG } from 'uqr';

const [WIDTH, HEIGHT] = [640, 480];

/** Chromium's flags for a camera that shows the video in `file`, which it reads when the camera starts. */
export function fakeCameraFlags(file: string) {
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`];
}

/** Writes a picture as a grey one-frame video. */
export async function holdUpToCamera(file: string, picture: Buffer) {
  const luma = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(
    file,
    Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, 128)]),
  );
}

export function holdUpCode(file: string, text: string) {
  return holdUpToCamera(file, Buffer.from(renderSVG(text, { ecc: 'M', border: 4 })));
}
