import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/ui';
import { useServices } from '@/src/services';
import type { ScannerViewProps } from '@/src/services/scanner';
import { corner, space, themedStyles } from '@/src/theme';

interface ViewfinderProps extends Pick<ScannerViewProps, 'onCode' | 'onFailure' | 'paused'> {
  /** False while the permission is being asked: the frame holds its place, with no picture. */
  live: boolean;
}

export function Viewfinder({ live, ...camera }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scanner } = useServices();
  const [torch, setTorch] = useState(false);

  return (
    <View style={styles.window}>
      {live && <scanner.View {...camera} torch={torch} style={StyleSheet.absoluteFill} />}
      <View style={styles.frame} />
      <View style={styles.torch}>
        <IconButton
          variant={torch ? 'primary' : 'tinted'}
          icon={torch ? 'flashlight' : 'flashlight-off'}
          label={torch ? t('scanner.lightOff') : t('scanner.lightOn')}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  window: {
    height: 220,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.card,
    backgroundColor: colors.slate,
  },
  frame: {
    width: '76%',
    height: '56%',
    borderRadius: corner.control,
    borderWidth: 3,
    borderColor: colors.tan,
    pointerEvents: 'none',
  },
  torch: { position: 'absolute', bottom: space[2], end: space[2] },
}));
