import { writeFile } from 'node:fs/promises';
import { type Browser, chromium, type Locator } from '@playwright/test';

import { getLaunchOptions } from './chromium';

const FRAME = { width: 640, height: 480 };
const NEUTRAL_CHROMA = 128;

/** Returns the luma plane of a frame that shows a screenshot of `subject`, centered on white. */
async function captureLumaPlane(subject: Locator): Promise<Buffer> {
  const png = [...(await subject.screenshot())];
  const luma = await subject.page().evaluate(
    async ({ png, width, height }) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(png)]));
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.drawImage(image, (width - image.width) / 2, (height - image.height) / 2);
      const { data } = context.getImageData(0, 0, width, height);
      return [...data.filter((_, index) => index % 4 === 0)];
    },
    { png, ...FRAME },
  );
  return Buffer.from(luma);
}

/** Launches a browser whose camera points at `subject`. It writes the video to `videoPath` (.y4m). */
export async function launchWithCamera(subject: Locator, videoPath: string): Promise<Browser> {
  const { width, height } = FRAME;
  await writeFile(videoPath, [
    `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    await captureLumaPlane(subject),
    Buffer.alloc((width * height) / 2, NEUTRAL_CHROMA),
  ]);
  return chromium.launch(
    getLaunchOptions([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ]),
  );
}
