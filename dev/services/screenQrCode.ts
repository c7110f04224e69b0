import decodeQrCode from 'jsqr';

const MIN_QR_SIZE_PX = 96;
const IMAGE_SIZE_PX = 400;
const QUIET_ZONE_PX = 32;
const CHANNEL_NAME = 'qr-codes';

export interface ScreenQrCode {
  deviceName: string;
  /** Null if the device's screen shows no QR code. */
  text: string | null;
}

async function decodeSvg(svg: SVGElement): Promise<string | null> {
  const image = new Image();
  const markup = new XMLSerializer().serializeToString(svg);
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();

  const sizePx = IMAGE_SIZE_PX + 2 * QUIET_ZONE_PX;
  const context = new OffscreenCanvas(sizePx, sizePx).getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, sizePx, sizePx);
  context.translate(QUIET_ZONE_PX, QUIET_ZONE_PX);
  context.drawImage(image, 0, 0, IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  const {data} = context.getImageData(0, 0, sizePx, sizePx);
  return decodeQrCode(data, sizePx, sizePx)?.data ?? null;
}

export async function readQrCode(): Promise<string | null> {
  const squareSvgs = [...document.querySelectorAll('svg')].filter(svg => {
    const {width, height} = svg.getBoundingClientRect();
    return width >= MIN_QR_SIZE_PX && Math.abs(width - height) < 1;
  });
  const texts = await Promise.all(squareSvgs.map(decodeSvg));
  return texts.find(text => text !== null) ?? null;
}

/** Answers the cameras of the other devices in this browser. */
export function shareScreen(deviceName: string): void {
  const requests = new BroadcastChannel(`${CHANNEL_NAME}/requests`);
  const responses = new BroadcastChannel(`${CHANNEL_NAME}/responses`);
  requests.onmessage = async () => {
    const response: ScreenQrCode = {deviceName, text: await readQrCode()};
    responses.postMessage(response);
  };
}

/** Calls `listener` with each device's screen, every `intervalMs`. */
export function observeScreens(
  intervalMs: number,
  listener: (screen: ScreenQrCode) => void,
): () => void {
  const requests = new BroadcastChannel(`${CHANNEL_NAME}/requests`);
  const responses = new BroadcastChannel(`${CHANNEL_NAME}/responses`);
  responses.onmessage = ({data}) => listener(data);
  requests.postMessage(null);
  const timerId = setInterval(() => requests.postMessage(null), intervalMs);
  return () => {
    clearInterval(timerId);
    requests.close();
    responses.close();
  };
}
