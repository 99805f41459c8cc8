export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  { css = '', ...properties }: Partial<HTMLElementTagNameMap[Tag]> & { css?: string },
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const node = document.createElement(tag);
  Object.assign(node, properties);
  node.style.cssText = css;
  node.append(...children);
  return node;
}

/** Stands in for a sheet of the phone's own. Null when it is cancelled, or when `signal` aborts. */
export function chooseInDialog<T>(
  title: string,
  choices: { label: string; value: T }[],
  signal?: AbortSignal,
): Promise<T | null> {
  const button = (label: string, value: string): HTMLElement =>
    element('button', { value, css: 'min-height:48px;padding:0 12px;font:inherit;text-align:start' }, label);

  const dialog = element(
    'dialog',
    {
      ariaLabel: title,
      lang: 'en',
      dir: 'ltr',
      css: 'width:260px;border:0;border-radius:12px;font:15px system-ui',
    },
    element('h2', { css: 'margin:0 0 12px;font-size:17px' }, title),
    element(
      'form',
      { method: 'dialog', css: 'display:grid;gap:4px' },
      ...choices.map(({ label }, index) => button(label, String(index))),
      button('Cancel', ''),
    ),
  );
  document.body.append(dialog);
  dialog.showModal();
  signal?.addEventListener('abort', () => dialog.close());

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(choices[Number.parseInt(dialog.returnValue)]?.value ?? null);
    };
  });
}
