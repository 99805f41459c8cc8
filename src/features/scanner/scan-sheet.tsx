import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { field } from '@/core/fields';
import { latinDigits } from '@/core/format/digits';
import { Sheet } from '@/src/components/feedback';
import type { SheetProps } from '@/src/components/feedback/sheet';
import { BoundInput, rule, useRuledForm } from '@/src/components/forms';
import { Button, IconButton, Notice } from '@/src/components/ui';
import { useServices } from '@/src/services';

import { useCamera } from './use-camera';
import { Viewfinder } from './viewfinder';

interface ScanSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'children' | 'footer'> {
  /** Scanned or typed. Match it by `barcodeKey`. */
  onCode: (code: string) => void;
  /** Without it, the first code also calls `onClose`. With it, say in `children` what each code did. */
  keepScanning?: boolean;
  /** Reports nothing, say while a question about the last code is open. */
  paused?: boolean;
}

const RULES = { code: rule.text(field.name) };

/** Reads barcodes with the camera, or from the keyboard when the camera is denied or cannot read one. */
export function ScanSheet({ visible = true, ...sheet }: ScanSheetProps): ReactElement | null {
  return visible ? <OpenScanSheet {...sheet} /> : null;
}

function OpenScanSheet({ onCode, keepScanning, paused, children, ...sheet }: ScanSheetProps): ReactElement {
  const { t } = useTranslation();
  const { phone } = useServices();
  const [camera, fail] = useCamera();
  const [prefersTyping, setPrefersTyping] = useState(false);
  const form = useRuledForm(RULES);
  const hasCamera = camera === 'asking' || camera === 'ready';
  const isTyping = prefersTyping || !hasCamera;

  function report(code: string): void {
    phone.haptic('tick');
    onCode(code);
    if (!keepScanning) sheet.onClose();
  }

  const submit = form.submit(({ code }) => {
    form.reset();
    report(latinDigits(code));
  });

  return (
    <Sheet
      {...sheet}
      title={t('scanner.title')}
      subtitle={isTyping ? null : t('scanner.aim')}
      dirty={form.dirty}
    >
      {camera === 'denied' && (
        <Notice
          tone="caution"
          icon="camera-off-outline"
          message={t('scanner.denied')}
          action={{ label: t('scanner.openSettings'), onPress: () => phone.openSettings() }}
        />
      )}
      {camera === 'failed' && (
        <Notice tone="caution" icon="camera-off-outline" message={t('scanner.failed')} />
      )}
      {isTyping ? (
        <BoundInput
          form={form}
          name="code"
          label={t('scanner.barcode')}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          onNext={submit}
          action={<IconButton icon="check-bold" tone="brand" label={t('scanner.useCode')} onPress={submit} />}
        />
      ) : (
        <Viewfinder live={camera === 'ready'} paused={paused} onCode={report} onFailure={fail} />
      )}
      {children}
      {hasCamera && (
        <Button
          variant="quiet"
          icon={isTyping ? 'camera-outline' : 'keyboard-outline'}
          label={isTyping ? t('scanner.useCamera') : t('scanner.typeInstead')}
          onPress={() => setPrefersTyping(!isTyping)}
        />
      )}
    </Sheet>
  );
}
