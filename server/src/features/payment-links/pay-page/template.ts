import { createHash } from 'node:crypto';
import { BRAND_COLORS, MARK_ACCENT_PATH, MARK_BASE_PATH } from '@bekal/core/brand/mark';
import { Eta } from 'eta';
import { PAGE_STYLES } from './styles';
import type { PageView } from './view';

/** The page works without it. It adds the copy button, and reloads when the bank's notice arrives. */
const PAGE_SCRIPT = `
const copyButton = document.querySelector('[data-copy]');
if (copyButton && navigator.clipboard) {
  copyButton.hidden = false;
  copyButton.onclick = async () => {
    await navigator.clipboard.writeText(copyButton.dataset.copy);
    copyButton.textContent = copyButton.dataset.confirmation;
  };
}
const { stateUrl, state } = document.body.dataset;
if (stateUrl) setInterval(async () => {
  if (document.hidden) return;
  const response = await fetch(stateUrl).catch(() => null);
  if (response && response.ok && (await response.text()) !== state) location.assign(location.href);
}, 3000);
`;

const ICON_TEMPLATE = `<svg class="icon <%= it.tone %>" viewBox="0 0 24 24" aria-hidden="true"><path d="<%= it.iconPath %>"/></svg>`;

const OPTIONS_TEMPLATE = `
<h2><%= it.text.chooseMethod %></h2>
<form class="card options" method="post" action="<%= it.pageUrl %>">
<% for (const option of it.options) { %>
<button class="option" name="option" value="<%= option.name %>"><%~ include('@icon', option) %><span><b><%= option.title %></b> <small><%= option.hint %></small></span></button>
<% } %>
</form>`;

const INSTRUCTIONS_TEMPLATE = `
<section class="card centered">
<% if (it.qris) { %>
<h2><%= it.text.qrisTitle %></h2>
<svg class="qr" role="img" aria-label="QRIS" viewBox="0 0 <%= it.qris.size %> <%= it.qris.size %>" shape-rendering="crispEdges"><path d="<%= it.qris.path %>"/></svg>
<b><%= it.text.validUntil %> <%= it.qris.expiryTime %> WIB</b>
<small><%= it.text.qrisHint %></small>
<% } else { %>
<h2><%= it.text.transferTitle %></h2>
<p class="account"><small><%= it.text.virtualAccount %> · <%= it.transfer.bankName %></small> <b><%= it.transfer.groupedAccountNo %></b></p>
<small><%= it.text.transferHint %></small>
<button class="button" hidden aria-live="polite" data-copy="<%= it.transfer.accountNo %>" data-confirmation="<%= it.text.copied %>"><%= it.text.copyNumber %></button>
<% } %>
<a class="button" href="<%= it.pageUrl %>&amp;step=confirmation"><%= it.text.checkStatus %></a>
<a class="link" href="<%= it.pageUrl %>"><%= it.text.otherMethod %></a>
</section>`;

const PAGE_TEMPLATE = `<!doctype html>
<html lang="<%= it.language %>">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="format-detection" content="telephone=no">
<link rel="icon" href="data:,">
<title><%= it.title %></title>
<style><%~ it.styles %></style>
</head>
<body <% if (it.polling) { %>data-state-url="<%= it.polling.url %>" data-state="<%= it.polling.state %>"<% } %>>
<header>
<b><svg width="24" height="24" viewBox="0 0 100 100" aria-hidden="true"><path fill="currentColor" d="${MARK_BASE_PATH}"/><path fill="${BRAND_COLORS.green}" d="${MARK_ACCENT_PATH}"/></svg>Bekal</b>
<a href="<%= it.otherLanguageUrl %>"><%= it.text.otherLanguage %></a>
</header>
<main>
<% if (it.invoice) { %>
<section class="hero">
<svg width="170" height="170" viewBox="0 0 100 100" aria-hidden="true"><path fill="currentColor" d="${MARK_BASE_PATH}${MARK_ACCENT_PATH}"/></svg>
<h1><%= it.invoice.businessName %></h1>
<small><%= it.invoice.amountLabel %></small>
<p class="amount"><%= it.invoice.amount %></p>
</section>
<% } %>
<% if (it.notice) { %><p class="notice <%= it.notice.tone %>" role="alert"><%= it.notice.message %></p><% } %>
<% if (it.result) { %>
<section class="card centered"><%~ include('@icon', it.result) %><h2><%= it.result.title %></h2><p><%= it.result.hint %></p></section>
<% } %>
<% if (it.qris || it.transfer) { %><%~ include('@instructions', it) %><% } %>
<% if (it.invoice) { %>
<section class="card">
<p class="description"><%= it.invoice.description %></p>
<dl><% for (const [label, value] of it.invoice.details) { %><div><dt><%= label %></dt><dd><%= value %></dd></div><% } %></dl>
</section>
<% if (it.options) { %><%~ include('@options', it) %><% } %>
<a class="link" href="<%= it.invoice.pdfUrl %>"><%= it.text.downloadInvoice %></a>
<% } %>
</main>
<footer><%= it.text.processedBy %> <%= it.operator.name %>.<br><%= it.text.contact %> <%= it.operator.complaintsEmail %></footer>
<script><%~ it.script %></script>
</body>
</html>`;

// The templates are strings, not files, so that they are part of the server's bundle.
const templates = new Eta();
templates.loadTemplate('@icon', ICON_TEMPLATE);
templates.loadTemplate('@options', OPTIONS_TEMPLATE);
templates.loadTemplate('@instructions', INSTRUCTIONS_TEMPLATE);
templates.loadTemplate('@page', PAGE_TEMPLATE);

function createHashSource(inlineCode: string): string {
  return `'sha256-${createHash('sha256').update(inlineCode).digest('base64')}'`;
}

/** The Content-Security-Policy sources that allow the page's own inline code and no other. */
export const INLINE_CODE_DIRECTIVES = {
  scriptSrc: [createHashSource(PAGE_SCRIPT)],
  styleSrc: [createHashSource(PAGE_STYLES)],
};

export function renderPage(view: PageView): string {
  return templates.render('@page', { ...view, styles: PAGE_STYLES, script: PAGE_SCRIPT });
}
