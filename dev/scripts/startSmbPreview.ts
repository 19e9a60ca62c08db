// Serves the browser preview with the real SMB core in place of the fake share.
import { startPreviewServer } from '../browser/previewServer';
import { startSmbBridge } from '../node/smbBridge';

/** Differs from the port of `npm run dev`, so that the browser keeps the two libraries apart. */
const PREVIEW_PORT = 8082;

async function startSmbPreview(): Promise<void> {
  const previewUrl = await startPreviewServer(PREVIEW_PORT);
  const { port, token } = await startSmbBridge(previewUrl);
  console.log(
    `Open ${previewUrl}/?bridgePort=${port}&bridgeToken=${token} and add your server by its address.`,
  );
}

void startSmbPreview();
