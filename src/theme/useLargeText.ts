import { useWindowDimensions } from 'react-native';

/** Whether the system's text size leaves too little room for things to stand side by side. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.15;
}
