import { html } from './markup';

test('escapes every character that could end text or an attribute', () => {
  expect(html`${`<>&"'`}`.source).toBe('&#60;&#62;&#38;&#34;&#39;');
});

test('inserts nested markup without escaping it twice', () => {
  const parts = ['a&b', 'c'].map((text) => html`<b>${text}</b>`);

  expect(html`<p>${parts}</p>`.source).toBe('<p><b>a&#38;b</b><b>c</b></p>');
});

test('inserts zero, but nothing for false and null', () => {
  expect(html`${0}${false}${null}`.source).toBe('0');
});
