import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** Returns true on a short screen, where decoration gives way to content. */
export function useCompactLayout(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
