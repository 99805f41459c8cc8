import { formatActivity, type ActivityText } from '@/core/format/activity-text';
import type { Formatter } from '@/core/format/formatter';
import type { Activity } from '@/core/records';
import type { Translate } from '@/src/i18n';

/** An action that only a newer server knows falls back to the English `detail`. */
export function translateActivity(activity: Activity, t: Translate, format: Formatter): ActivityText {
  const text = formatActivity(activity, (key) => t(`activity.${key}`, { defaultValue: '' }), format);
  return text.summary ? text : { summary: activity.detail, warnings: [] };
}
