import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { LogoPicker } from '@/types/files';

const LOGO_SIZE_PX = 512;

/** The iOS crop editor returns a rectangle when the image does not fill its square frame. */
async function renderSquarePng(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker reports 0 for a dimension that the system omits, so measure the decoded image.
  const { width, height } = await context.renderAsync();
  const sidePx = Math.min(width, height);

  const square = await context
    .crop({
      originX: Math.floor((width - sidePx) / 2),
      originY: Math.floor((height - sidePx) / 2),
      width: sidePx,
      height: sidePx,
    })
    .resize({ width: LOGO_SIZE_PX, height: LOGO_SIZE_PX })
    .renderAsync();

  const { base64 } = await square.saveAsync({ format: SaveFormat.PNG, base64: true });
  if (!base64) throw new Error(`saveAsync returned no base64 data for ${uri}`);
  return base64;
}

export const logoPicker: LogoPicker = {
  async pickLogo() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
    });
    return assets?.[0] ? renderSquarePng(assets[0].uri) : null;
  },
};
