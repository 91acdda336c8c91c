import { Image } from 'expo-image';

import { useTheme } from '~/theme/ThemeProvider';

import darkMark from '../../assets/images/splash-icon-dark.png';
import lightMark from '../../assets/images/splash-icon.png';

export function BrandMark({ size }: { size: number }) {
  const { scheme } = useTheme();
  return (
    <Image
      aria-hidden
      source={scheme === 'dark' ? darkMark : lightMark}
      style={{ width: size, height: size }}
    />
  );
}
