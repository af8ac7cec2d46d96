import type {ReactElement, ReactNode} from 'react';
import type {ImageStyle, StyleProp} from 'react-native';

import type {Position} from '@/shared/api/generated';

/** The map fills its parent, is not interactive, and keeps both markers in view, each centered on its position. */
export interface MapViewProps {
  storePosition: Position;
  courierPosition: Position | null;
  storeMarker: ReactElement;
  courierMarker: ReactElement;
  /** Color of the dotted line between the markers. */
  lineColor: string;
  isDark: boolean;
}

export interface RemoteImageProps {
  /** Also the cache key. */
  url: string;
  sessionToken: string;
  contentFit: 'cover' | 'contain';
  accessibilityLabel: string;
  style: StyleProp<ImageStyle>;
  onError: () => void;
}

export type LayoutDirection = 'ltr' | 'rtl';

/** The view fills its parent and lays out its descendants in `direction`, whatever the phone's language. */
export interface DirectionViewProps {
  direction: LayoutDirection;
  children: ReactNode;
}
