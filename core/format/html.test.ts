import { expect, test } from 'vitest';

import { html as tag, trustedHtml } from './html';

test('escapes text and attribute values', () => {
  const name = `<b>Ada & "Sons"</b> 'Ltd'`;
  const escaped = '&lt;b&gt;Ada &amp; &quot;Sons&quot;&lt;/b&gt; &#39;Ltd&#39;';
  expect(String(tag`<p title="${name}">${name}</p>`)).toBe(`<p title="${escaped}">${escaped}</p>`);
});

test('keeps nested templates and lists as markup, and escapes them once', () => {
  const items = ['a&b', '<c>'].map((item) => tag`<li>${item}</li>`);
  expect(String(tag`<ul>${items}</ul>${trustedHtml('<hr>')}`)).toBe(
    '<ul><li>a&amp;b</li><li>&lt;c&gt;</li></ul><hr>',
  );
});

test('leaves nothing for an absent value, but prints zero', () => {
  expect(String(tag`[${false}${null}${undefined}${0}]`)).toBe('[0]');
});
