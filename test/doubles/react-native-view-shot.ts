import type { CaptureOptions } from 'react-native-view-shot';

export const CAPTURED: Buffer = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);

/** Like Android, it finds no view that the layout may have flattened away. */
export async function captureRef(
  view: { props: { collapsable?: boolean } },
  { format, result }: CaptureOptions,
): Promise<string> {
  if (view.props.collapsable !== false)
    throw new Error('Trying to resolve view with tag which does not exist');
  return result === 'base64' ? CAPTURED.toString('base64') : `file:///cache/ReactNative-snapshot.${format}`;
}
