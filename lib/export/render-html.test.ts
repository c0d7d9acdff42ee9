import { DomUtils, parseDocument } from 'htmlparser2';

import { replaceUserText } from '@/test/fixtures/export';
import { createSolvedThanksgiving } from '@/test/fixtures/menus';

import { DEFAULT_OVEN } from '../model';
import { buildPlan } from '../scheduling';
import { renderPlanHtml, type HtmlOptions } from './render-html';

const MARKUP = `</title><img src="x"><script>'&amp;`;
const thanksgiving = createSolvedThanksgiving();

function renderHtml(dinner = thanksgiving, options: HtmlOptions = {}) {
  return renderPlanHtml(dinner, buildPlan(dinner, [DEFAULT_OVEN]), options);
}

it('creates no element from the user’s text', () => {
  expect(renderHtml(replaceUserText(thanksgiving, MARKUP))).not.toMatch(/<img|<script/);
});

it.each(['title', 'h1', 'li'])('keeps the user’s text as typed in <%s>', (tagName) => {
  const document = parseDocument(renderHtml(replaceUserText(thanksgiving, MARKUP)));
  expect(DomUtils.textContent(DomUtils.getElementsByTagName(tagName, document)[0])).toContain(MARKUP);
});

it('follows a 24-hour clock', () => {
  const html = renderHtml(thanksgiving, { hourCycle: 24 });
  expect(html).toContain('<time>15:45</time>');
  expect(html).not.toMatch(/\d [AP]M/);
});

it('sets Letter paper and its margins by default', () => {
  expect(renderHtml()).toContain('@page { size: letter; margin: 36pt; }');
});

it('leaves the margins to a print service that applies them', () => {
  expect(renderHtml(thanksgiving, { hasNativeMargins: true })).not.toContain('@page');
});
