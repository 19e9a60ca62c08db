import type { ComponentProps, ReactElement } from 'react';
import { Text } from '../../ui/Text';
import { MAX_OVERLAY_FONT_SCALE } from './playerLayout';

/** One line of text over the picture. */
export function OverlayText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE} {...props} />;
}
