import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Row } from '@/src/components/layout';
import { AppText } from '@/src/components/ui';
import { corner } from '@/src/theme';

/** The app's mark and name. */
export function Brand(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Image aria-hidden source={require('@/assets/icon.png')} resizeMethod="resize" style={styles.mark} />
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.3}>
        {t('common.appName')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ mark: { width: 56, height: 56, borderRadius: corner.control } });
