import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { IdentityProvider } from '@/core/account';
import { Tappable } from '@/src/components/ui';
import { corner, size, space, useTheme } from '@/src/theme';
import { PROVIDER_BRANDING } from '@/src/theme/identity-providers';

interface ProviderButtonProps {
  provider: IdentityProvider;
  busy: boolean;
  onPress: () => void;
}

const LOGO_SIZE = 20;

/** The title uses the system font, which is Apple's on iOS and Google's on Android. */
export function ProviderButton({ provider, busy, onPress }: ProviderButtonProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { colors, logo } = PROVIDER_BRANDING[provider];
  const { background, border, text } = colors[scheme];
  const label = t(`accounts.provider.${provider}`);

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: background, borderColor: border }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        <Svg aria-hidden width={LOGO_SIZE} height={LOGO_SIZE} viewBox={logo.viewBox}>
          {logo.paths.map(({ d, fill = text }) => (
            <Path key={fill} d={d} fill={fill} />
          ))}
        </Svg>
      )}
      <Text style={[styles.label, { color: text }]}>{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[3],
    paddingHorizontal: space[4],
    paddingVertical: space[2],
    borderRadius: corner.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontSize: 18, fontWeight: '500' },
});
