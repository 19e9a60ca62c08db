import { View } from 'react-native';
import type { VideoEngineProps } from '../../src/platform/video';

export const FAKE_VIDEO_TEST_ID = 'fake-video';

/** Plays nothing. A test reads the element's props and calls its `onEvent`. */
export function FakeVideoView(props: VideoEngineProps): React.JSX.Element {
  return <View testID={FAKE_VIDEO_TEST_ID} {...props} />;
}
