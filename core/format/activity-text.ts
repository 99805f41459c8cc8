import { signOf } from '../decimal';
import english from '../locales/en.json';
import type { Activity, ActivityItem, ActivityItemList, ActivityParams } from '../records';
import { fillIn, type Params } from '../wording';
import type { Formatter } from './formatter';

type ActivityContent = Pick<Activity, 'action' | 'params'>;
type ValueFormatter = Pick<Formatter, 'money' | 'quantity' | 'signedQuantity' | 'leftToRight'>;

export interface ActivityText {
  summary: string;
  /** One sentence for a sale's manual lines, and one for its lines below the catalog price. */
  warnings: string[];
}

const WARNING_PARAMS = ['manual', 'underpriced'] as const;

/** Locale-independent values, for API clients. */
const PLAIN_FORMATTER: ValueFormatter = {
  money: (amount, currency) => `${currency} ${amount}`,
  quantity: String,
  signedQuantity: (value) => (signOf(value) > 0 ? `+${value}` : value),
  leftToRight: String,
};

function formatParams(params: ActivityParams, format: ValueFormatter): Params {
  function formatItem({ name, qty, unitPrice }: ActivityItem): string {
    if (qty) return `${format.quantity(qty)} × ${name}`;
    return unitPrice ? `${name} (${format.money(unitPrice, params.currency)})` : name;
  }

  function formatItems(list: ActivityItemList | undefined): string {
    if (!list) return '';
    const omittedCount = list.totalCount - list.items.length;
    const text = list.items.map(formatItem).join(', ');
    return omittedCount > 0 ? `${text} (${format.signedQuantity(String(omittedCount))})` : text;
  }

  return {
    name: params.name ?? '',
    number: format.leftToRight(params.number ?? ''),
    sale: format.leftToRight(params.sale ?? ''),
    amount: params.amount ? format.money(params.amount, params.currency) : '',
    change: params.change ? format.signedQuantity(params.change) : '',
    items: formatItems(params.items),
    manual: formatItems(params.manual),
    underpriced: formatItems(params.underpriced),
  };
}

/** `getTemplate` returns the text under a key of the `activity` messages, with its placeholders unfilled. */
export function formatActivity(
  { action, params }: ActivityContent,
  getTemplate: (key: string) => string,
  format: ValueFormatter,
): ActivityText {
  const values = formatParams(params, format);
  const warningKeys = WARNING_PARAMS.filter((name) => params[name]).map((name) => `sale.${name}`);
  return {
    summary: fillIn(getTemplate(action), values),
    warnings: warningKeys.map((key) => fillIn(getTemplate(key), values)),
  };
}

function getEnglishTemplate(key: string): string {
  const templates: Record<string, Record<string, string>> = english.activity;
  const [subject = '', verb = ''] = key.split('.');
  return templates[subject]?.[verb] ?? '';
}

/** The value of `Activity.detail`. */
export function formatActivityDetail(activity: ActivityContent): string {
  const { summary, warnings } = formatActivity(activity, getEnglishTemplate, PLAIN_FORMATTER);
  return [summary, ...warnings].join(' ');
}
