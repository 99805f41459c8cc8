import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Permission } from './permission';

export interface ScannerViewProps {
  /**
   * Fires once each time a code comes into view: to scan it again, take it away for a moment. The text is
   * as read; a UPC-A has 12 digits.
   */
  onCode: (code: string) => void;
  /** The camera could not start. */
  onFailure: () => void;
  /** Keeps the picture but reports nothing, say while a question is open. */
  paused?: boolean;
  torch?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface Scanner {
  permission: Permission;
  /** Mount it only once the permission is granted. */
  View: ComponentType<ScannerViewProps>;
}
