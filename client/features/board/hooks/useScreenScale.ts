import { useWindowDimensions } from 'react-native';
import { getScreenScale, type ScreenScale } from '../boardLayout';

export function useScreenScale(): ScreenScale {
  return getScreenScale(useWindowDimensions());
}
