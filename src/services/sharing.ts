import type { View } from 'react-native';

/**
 * A `title` becomes the file's name: the service makes it safe and adds the extension. No system says
 * whether the user really sent anything, so never record "sent". A call made while a share sheet is open
 * does nothing. Failures are a `Refusal` with `share_failed`, or `sms_unavailable`.
 *
 * A view to capture must be mounted, opaque and `collapsable={false}`.
 */
export interface Sharing {
  /** A4. Pictures and fonts must be data URIs. The service sets the page's size and margins. */
  sharePdf(title: string, html: string): Promise<void>;
  shareView(title: string, view: View): Promise<void>;
  shareCsv(title: string, text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** `digits` start with the country code. With null, WhatsApp asks whom to send to. */
  openWhatsApp(digits: string | null, text: string): Promise<void>;
  openSms(phone: string | null, text: string): Promise<void>;
  /** An `https:`, `tel:` or `mailto:` address. */
  openLink(url: string): Promise<void>;
  /** A PNG of the view that is exactly `width` pixels wide, whatever the screen's density. */
  captureView(view: View, width: number): Promise<Uint8Array>;
  /** A bundled `.ttf`, as its import gives it, for a PDF's `@font-face`. */
  fontDataUri(font: number): Promise<string>;
}
