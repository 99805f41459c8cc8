import { dayIn, isTimeZone, type Day, type DayRange, type Instant } from '../dates';
import { signOf, unsigned, type Decimal } from '../decimal';
import { hasRtlLetter } from './bidi';
import numbers from './cldr/numbers.json';
import { ARABIC_SYMBOLS, currencyOf } from './currencies';
import { latinDigits } from './digits';
import { directionOf, localeOf, matchLanguage, type Direction, type Language } from './languages';
import type { AmountKind, DecimalMark } from './parse-amount';

/** A `Business` fits. With no currency amounts are bare, and with no zone times are the machine's own. */
export interface FormatSettings {
  language: string;
  country?: string | null;
  currency?: string | null;
  timeZone?: string | null;
}

interface NumberFormatter {
  decimalMark: DecimalMark;
  /** `₦1,500`, `-₦12.50`. The currency is the shop's unless given. */
  money: (amount: Decimal, currency?: string) => string;
  /** `+₦1,500` */
  signedMoney: (amount: Decimal, currency?: string) => string;
  /** `1,500.50`: money without its symbol. */
  amount: (amount: Decimal) => string;
  quantity: (value: Decimal) => string;
  signedQuantity: (value: Decimal) => string;
  count: (value: number) => string;
  percent: (value: Decimal) => string;
  rate: (value: Decimal) => string;
  /** `1500,50`: a field's starting text, which the parser reads back unchanged. */
  editable: (value: Decimal | null | undefined, kind?: AmountKind) => string;
  symbol: (currency?: string) => string;
  /** Keeps a phone or document number in order inside right-to-left text. */
  leftToRight: (text: string) => string;
}

interface DateFormatter {
  /** `7 Jan 2027` */
  day: (day: Day) => string;
  /** `7 Jan` */
  shortDay: (day: Day) => string;
  /** `shortDay` within the year of `today`, otherwise `day`. */
  compactDay: (day: Day, today: Day) => string;
  /** `Thursday, 7 January` */
  longDay: (day: Day) => string;
  /** `Jan 2027` */
  month: (day: Day) => string;
  range: (range: DayRange) => string;
  /** The date of an instant, in the shop's zone. */
  date: (instant: Instant) => string;
  time: (instant: Instant) => string;
  dateTime: (instant: Instant) => string;
  /** A time of day, given as `HH:mm`. */
  clock: (time: string) => string;
}

export interface Formatter extends NumberFormatter, DateFormatter {
  language: Language;
  locale: string;
  direction: Direction;
}

const SPACE = '\u00a0';
const samples: Record<string, string> = numbers;

function remembering<T>(compute: (key: string) => T): (key: string) => T {
  const known = new Map<string, T>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = compute(key)));
    return value;
  };
}

/** A whole amount shows no decimals; any other shows at least `least`, and none is ever dropped. */
function splitDecimal(value: Decimal, least: number): [whole: string, fraction: string] {
  const [whole = '0', decimals = ''] = unsigned(value).split('.');
  const fraction = decimals.replace(/0+$/, '');
  return [whole, fraction && fraction.padEnd(least, '0')];
}

const minusOf = (value: Decimal): string => (signOf(value) < 0 ? '-' : '');
const plusOrMinusOf = (value: Decimal): string => (signOf(value) > 0 ? '+' : minusOf(value));

/** Lays digits out as text after the locale's sample, so no amount passes through a float. */
function numberFormatter({ language, country, currency: shopCurrency }: FormatSettings): NumberFormatter {
  const sample =
    samples[localeOf(language, country)] ?? samples[country ?? ''] ?? numbers[matchLanguage(language)];
  const groupMark = /4(\D)567/.exec(sample)?.[1] ?? '';
  const decimalMark = sample.includes('7.50') ? '.' : ',';
  const groupEnds = /12\D34/.test(sample) ? /\B(?=(\d\d)*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  const isRtl = directionOf(language) === 'rtl';
  const home = shopCurrency ?? '';

  const leftToRight = (text: string): string => (isRtl ? `\u2066${text}\u2069` : text);

  const digits = (value: Decimal, least: number, between = groupMark): string => {
    const [whole, fraction] = splitDecimal(value, least);
    return whole.replace(groupEnds, between) + (fraction && decimalMark + fraction);
  };

  const bare = (sign: string, value: Decimal, least = 0): string => {
    const text = sign + digits(value, least);
    return /^[\d.,]+$/.test(text) ? text : leftToRight(text);
  };

  const localSymbols = matchLanguage(language) === 'ar' ? ARABIC_SYMBOLS : {};
  const symbolOf = remembering(
    (code) =>
      localSymbols[code] ?? currencyOf(code)[home === '' || code === home ? 'symbol' : 'foreignSymbol'],
  );

  const withSymbol = (sign: string, amount: Decimal, currency: string): string => {
    const symbol = symbolOf(currency);
    if (symbol === '') return bare(sign, amount, 2);
    // A right-to-left isolate. The left-to-right mark keeps the sign and the digit groups in order.
    if (hasRtlLetter(symbol)) return `\u2067\u200e${sign}${digits(amount, 2)}${SPACE}${symbol}\u2069`;
    // After a number, K and M would read as thousands and millions.
    const leads = sample.startsWith('¤') || symbol === 'K' || symbol === 'M';
    if (!leads) return leftToRight(sign + digits(amount, 2) + SPACE + symbol);
    const gap = sample[1] === SPACE || /[a-z]{2}$/i.test(symbol) ? SPACE : '';
    return leftToRight(sign + symbol + gap + digits(amount, 2));
  };

  return {
    decimalMark,
    money: (amount, currency = home) => withSymbol(minusOf(amount), amount, currency),
    signedMoney: (amount, currency = home) => withSymbol(plusOrMinusOf(amount), amount, currency),
    amount: (amount) => bare(minusOf(amount), amount, 2),
    quantity: (value) => bare(minusOf(value), value),
    signedQuantity: (value) => bare(plusOrMinusOf(value), value),
    count: (value) => bare(value < 0 ? '-' : '', String(value)),
    percent: (value) => leftToRight(`${minusOf(value)}${digits(value, 0)}%`),
    rate: (value) => bare(minusOf(value), value),
    editable: (value, kind = 'money') =>
      value ? minusOf(value) + digits(value, kind === 'money' ? 2 : 0, '') : '',
    symbol: (currency = home) => symbolOf(currency),
    leftToRight,
  };
}

function dateFormatter({ language, country, timeZone }: FormatSettings): DateFormatter {
  const locale = `${localeOf(language, country)}-u-ca-gregory-nu-latn`;

  /** Building an Intl format is slow on a phone, so each waits until it is needed. */
  const lazily = (options: Intl.DateTimeFormatOptions): ((instant: string) => string) => {
    let format: Intl.DateTimeFormat | undefined;
    return (instant) =>
      latinDigits((format ??= new Intl.DateTimeFormat(locale, options)).format(Date.parse(instant)));
  };
  const ofDays = (options: Intl.DateTimeFormatOptions): ((day: Day) => string) =>
    remembering(lazily({ ...options, timeZone: 'UTC' }));

  const zone = timeZone && isTimeZone(timeZone) ? timeZone : undefined;
  const day = ofDays({ day: 'numeric', month: 'short', year: 'numeric' });
  const shortDay = ofDays({ day: 'numeric', month: 'short' });
  const time = lazily({ hour: 'numeric', minute: '2-digit', timeZone: zone });
  const timeInUtc = lazily({ hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });
  const date = zone
    ? (instant: Instant): string => day(dayIn(zone, Date.parse(instant)))
    : lazily({ day: 'numeric', month: 'short', year: 'numeric' });

  return {
    day,
    shortDay,
    compactDay: (value, today) => (value.slice(0, 4) === today.slice(0, 4) ? shortDay(value) : day(value)),
    longDay: ofDays({ weekday: 'long', day: 'numeric', month: 'long' }),
    month: ofDays({ month: 'short', year: 'numeric' }),
    range: ({ from, to }) =>
      from === to
        ? day(from)
        : `${from.slice(0, 4) === to.slice(0, 4) ? shortDay(from) : day(from)} – ${day(to)}`,
    date,
    time,
    dateTime: (instant) => `${date(instant)}${directionOf(language) === 'rtl' ? '،' : ','} ${time(instant)}`,
    clock: (hoursAndMinutes) => timeInUtc(`2000-01-01T${hoursAndMinutes}:00Z`),
  };
}

/** A server formats for many shops, so the cache is bounded. */
const MOST_FORMATTERS = 200;
const formatters = new Map<string, Formatter>();

/** The same settings give the same object, so it is cheap to call and safe as a dependency of a hook. */
export function formatterFor(settings: FormatSettings): Formatter {
  const key = [settings.language, settings.country, settings.currency, settings.timeZone].join('|');
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = {
      language: matchLanguage(settings.language),
      locale: localeOf(settings.language, settings.country),
      direction: directionOf(settings.language),
      ...numberFormatter(settings),
      ...dateFormatter(settings),
    };
    if (formatters.size >= MOST_FORMATTERS) formatters.clear();
    formatters.set(key, formatter);
  }
  return formatter;
}
