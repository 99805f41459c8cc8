import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { LoadingState, Sheet } from '@/src/components/feedback';
import { SCROLLING } from '@/src/components/layout';
import { Button, ButtonRow, Icon, IconDisc, ListRow, Notice, RowGroup } from '@/src/components/ui';
import { size, space, useTheme } from '@/src/theme';

import { FailureNotice, UNREACHABLE } from './failure-notice';
import { PaperWidthField } from './paper-width-field';
import { usePairing } from './use-pairing';

interface PairingSheetProps {
  onPaired: () => void;
  onClose: () => void;
  /** Offered when a paper is waiting to be printed. */
  onShare?: () => void;
}

/** Starts a scan when it is mounted. It is full height, so rows do not move as devices are discovered. */
export function PairingSheet({ onPaired, onClose, onShare }: PairingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { devices, isScanning, connectingDevice, failure, restartScan, selectDevice } = usePairing(onPaired);
  const isIdle = !isScanning && !connectingDevice;
  const isScanComplete = isIdle && !failure;

  return (
    <Sheet
      scroll={false}
      title={t('printer.pairing.title')}
      subtitle={t('printer.pairing.subtitle')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="refresh"
            label={t('printer.pairing.searchAgain')}
            disabled={!isIdle}
            onPress={restartScan}
          />
          {onShare && (
            <Button
              variant="secondary"
              icon="share-variant-outline"
              label={t('common.share')}
              onPress={onShare}
            />
          )}
        </ButtonRow>
      }
    >
      <ScrollView {...SCROLLING} contentContainerStyle={styles.content}>
        <PaperWidthField />
        {failure && <FailureNotice failure={failure} />}
        {devices.length === 0 && isScanComplete && <FailureNotice failure={UNREACHABLE} />}
        {devices.length > 0 && (
          <RowGroup>
            {devices.map((device) => (
              <ListRow
                key={device.id}
                title={device.name}
                subtitle={device === connectingDevice ? t('printer.status.connecting') : null}
                leading={<IconDisc name="bluetooth" size={36} />}
                trailing={
                  device === connectingDevice ? (
                    <ActivityIndicator aria-hidden color={colors.brand} />
                  ) : (
                    <Icon name="chevron-right" size={20} tone="soft" />
                  )
                }
                disabled={connectingDevice !== null}
                onPress={() => selectDevice(device)}
              />
            ))}
          </RowGroup>
        )}
        {isScanning && <LoadingState label={t('printer.pairing.searching')} />}
        {isScanComplete && (
          <Notice
            tone="soft"
            title={t('printer.pairing.missing')}
            message={t('printer.pairing.missingHint')}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space[4], paddingHorizontal: size.margin, paddingTop: space[1], paddingBottom: space[5] },
});
