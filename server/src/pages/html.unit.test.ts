import { expect, test } from 'vitest';
import { html } from './html.ts';

test('text stays text, between tags and in attributes, however deep it lies', () => {
  const text = `<b title="x" id='y'>&amp;`;
  const escaped = '&lt;b title=&quot;x&quot; id=&#39;y&#39;&gt;&amp;amp;';
  const inner = html`<i title="${text}">${text}</i>`;
  expect(String(html`<p>${[inner, [text]]}</p>`)).toBe(
    `<p><i title="${escaped}">${escaped}</i>${escaped}</p>`,
  );
});

test('what is absent gives nothing, but zero is a number', () => {
  expect(String(html`${false}${null}${undefined}${0}`)).toBe('0');
});
