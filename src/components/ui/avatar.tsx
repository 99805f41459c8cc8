import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { corner, themedStyles } from '@/src/theme';

import { AppText } from './app-text';

interface AvatarProps {
  name: string;
  uri?: string | null;
  size?: number;
  /** For things; people are round. */
  square?: boolean;
}

function initialsOf(name: string): string {
  const [first = '#', second = ''] = name.split(/\s+/, 4).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  // In joined scripts two initials would read as a word.
  return (first < '\u0590' && second < '\u0590' ? first + second : first).toUpperCase();
}

export function Avatar({ name, uri, size = 40, square }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, square && styles.square, { width: size, height: size }]}>
      {uri ? (
        <Image source={{ uri }} style={styles.picture} />
      ) : (
        <AppText
          variant="strong"
          tone="brand"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
        >
          {initialsOf(name)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.pill,
    backgroundColor: colors.brandTint,
  },
  square: { borderRadius: corner.small },
  picture: { width: '100%', height: '100%' },
}));
