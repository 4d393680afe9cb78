import { buildHtmlDocument } from './htmlDocument';

test('escapes markup in every position', () => {
  const text = '<img src="x">';
  const html = buildHtmlDocument({
    title: text,
    paragraphs: [text],
    sections: [{ title: text, header: [text], rows: [[text]] }],
  });
  expect(html).not.toContain('<img');
  expect(html).toContain('<td>&#60;img src=&#34;x&#34;&#62;</td>');
});
