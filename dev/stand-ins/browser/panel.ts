import type { PlannedNotification } from '@/src/services/notifications';

import { DENIABLE, type SharedItem } from '../outside';
import { denialKey, type DevWindow, isDenied } from './dev-window';
import { element } from './dom';
import { renderPrintedPaper } from './printed-paper';

const SHOWN_ITEMS = 10;
const LIMITED_CONTACTS = 3;

/** The panel takes its own strip of the page, so it covers nothing of the app's. */
const CSS = `
  body { display: flex; flex-direction: column }
  body > #root { height: auto; min-height: 0 }
  #dev-panel { background: #1f2428; color: #f0f0f0; color-scheme: dark; font: 12px/24px system-ui }
  #dev-panel summary { padding: 0 8px; cursor: pointer; overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  #dev-panel details > div { max-height: 35vh; overflow: auto; padding: 0 8px 8px }
  #dev-panel fieldset { min-width: 0; border: 1px solid #59626a; border-radius: 6px }
  #dev-panel label { display: inline-block; margin-right: 12px }
  #dev-panel button { min-height: 24px; margin-left: 8px; font: inherit }
  #dev-panel p { margin: 0 0 8px; line-height: 1.4; white-space: pre-wrap; overflow-wrap: anywhere }
`;

function toggle(label: string, checked: boolean, set: (checked: boolean) => void): HTMLElement {
  const box: HTMLInputElement = element('input', {
    type: 'checkbox',
    checked,
    onchange: () => set(box.checked),
  });
  return element('label', {}, box, label);
}

function group(title: string, children: HTMLElement[]): HTMLElement {
  return element(
    'fieldset',
    {},
    element('legend', {}, title),
    ...(children.length ? children : ['None yet']),
  );
}

function switches(dev: DevWindow): HTMLElement[] {
  const denials = DENIABLE.map((name) =>
    toggle(`Deny ${name}`, isDenied(name), (denied) =>
      denied ? localStorage.setItem(denialKey(name), '1') : localStorage.removeItem(denialKey(name)),
    ),
  );
  return [
    ...denials,
    toggle('Printer off', dev.printerOff, (off) => (dev.printerOff = off)),
    toggle('Bluetooth off', dev.bluetoothOff, (off) => (dev.bluetoothOff = off)),
    toggle('No screen lock', !dev.hasScreenLock, (none) => (dev.hasScreenLock = !none)),
    toggle('Share only some contacts', dev.contactsShared !== null, (some) => {
      dev.contactsShared = some ? LIMITED_CONTACTS : null;
    }),
  ];
}

function describe({ kind, to, fileName, text }: SharedItem): string {
  return `${kind}${to ? ` to ${to}` : ''}: ${fileName ?? text}`;
}

function notificationRow(dev: DevWindow, { id, at, title, body }: PlannedNotification): HTMLElement {
  function tapWhileClosed(): void {
    dev.tapNotification(id, { coldStart: true });
    location.assign('/');
  }
  return element(
    'p',
    {},
    `${new Date(at).toLocaleString()} · ${title} · ${body}`,
    element('button', { onclick: () => dev.tapNotification(id) }, 'Tap'),
    element('button', { onclick: tapWhileClosed }, 'Tap with the app closed'),
  );
}

function logs(dev: DevWindow): HTMLElement[] {
  const newest = <T>(items: T[]): T[] => items.slice(-SHOWN_ITEMS).reverse();
  return [
    group(
      'Shared',
      newest(dev.shared).map((item) => element('p', {}, describe(item))),
    ),
    group(
      'Scheduled notifications',
      dev.scheduled.map((planned) => notificationRow(dev, planned)),
    ),
    group('Printed', newest(dev.printed).map(renderPrintedPaper)),
  ];
}

/** Automated browsers get the panel only by setting `dev.panel` in localStorage. */
export function isPanelWanted(): boolean {
  return !navigator.webdriver || localStorage.getItem('dev.panel') !== null;
}

/** Returns the way to redraw it. */
export function mountPanel(dev: DevWindow): () => void {
  const summary = element('summary', {});
  const log = element('div', {});
  const body = element('div', {}, group('This phone', switches(dev)), log);
  document.head.append(element('style', {}, CSS));
  document.body.prepend(
    element(
      'aside',
      { id: 'dev-panel', ariaLabel: 'Developer panel', lang: 'en', dir: 'ltr' },
      element('details', {}, summary, body),
    ),
  );

  function draw(): void {
    const last = dev.shared.at(-1);
    summary.textContent = last ? `Developer panel · ${describe(last)}` : 'Developer panel';
    log.replaceChildren(...logs(dev));
  }

  draw();
  let frame = 0;
  return () => {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(draw);
  };
}
