import { BRAND_COLORS } from '@bekal/core/brand/mark';

/** Inlined, so that the page renders from one response. The fonts replace the system's when they arrive. */
export const PAGE_STYLES = `
@font-face { font-family: Jakarta; font-weight: 500; font-display: swap; src: url(fonts/regular.ttf); }
@font-face { font-family: Jakarta; font-weight: 700; font-display: swap; src: url(fonts/bold.ttf); }
:root {
  color-scheme: light dark;
  --page: #F8FAFC; --card: #FFF; --inset: #F1F5F9; --border: #E2E8F0; --outline: #7C8BA1;
  --text: #0F172A; --secondary: #475569; --hero: ${BRAND_COLORS.navy};
  --primary: ${BRAND_COLORS.navy}; --on-primary: #FFF;
  --good: #15803D; --good-tint: #DCFCE7; --waiting: #B45309; --waiting-tint: #FEF3C7;
  --info: #1E40AF; --info-tint: #DBEAFE; --bad: #B91C1C; --bad-tint: #FEE2E2;
  --purple: #7E22CE; --purple-tint: #EDE9FE;
}
@media (prefers-color-scheme: dark) { :root {
  --page: #070D1B; --card: #0F1A34; --inset: #182647; --border: #1E2C4F; --outline: #64748B;
  --text: #F8FAFC; --secondary: #94A3B8; --hero: #16285A;
  --primary: ${BRAND_COLORS.green}; --on-primary: #070D1B;
  --good: #34D399; --good-tint: #052E16; --waiting: #FBBF24; --waiting-tint: #451A03;
  --info: #60A5FA; --info-tint: #172554; --bad: #F87171; --bad-tint: #450A0A;
  --purple: #C084FC; --purple-tint: #3B0764;
} }
* { box-sizing: border-box; margin: 0; min-width: 0; }
body { max-width: 480px; margin: auto; padding: 8px 20px 28px; background: var(--page); color: var(--text);
  font: 500 .875rem/1.45 Jakarta, system-ui, sans-serif; overflow-wrap: anywhere; }
main, .card, dl { display: grid; gap: 12px; }
main { gap: 16px; }
h1, h2 { font-size: 1.0625rem; }
a { color: var(--good); font-weight: 700; text-decoration: none; }
button { padding: 0; border: 0; background: none; color: inherit; font: inherit; cursor: pointer; }
a:active, button:active { opacity: .7; }
small, footer { display: block; color: var(--secondary); font-size: .75rem; }
footer { margin-top: 20px; text-align: center; }
header, header *, .link { display: flex; align-items: center; justify-content: center; gap: 8px; }
header { justify-content: space-between; margin-bottom: 8px; }
header b { font-size: 1.25rem; }
header a, .link { min-height: 44px; }
.hero { position: relative; overflow: hidden; padding: 20px; border-radius: 24px; background: var(--hero); color: #FFF; --secondary: #A8B5CC; }
.hero svg { position: absolute; top: -30px; right: -30px; opacity: .06; }
.hero h1 { margin-bottom: 14px; }
.amount { font-size: clamp(1.375rem, 7.5vw, 1.875rem); font-weight: 700; }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 20px; background: var(--card); }
.centered { justify-items: center; text-align: center; }
.description { white-space: pre-line; padding-bottom: 12px; border-bottom: 1px solid var(--border); }
dl div { display: flex; flex-wrap: wrap; column-gap: 12px; }
dt { flex: none; color: var(--secondary); }
dd { flex-grow: 1; font-weight: 700; text-align: right; }
.options { gap: 0; padding-block: 4px; }
.option { display: flex; align-items: center; gap: 12px; padding: 12px 0; color: inherit; font-weight: 500; text-align: left; }
.option + .option { border-top: 1px solid var(--border); }
.option::after { content: ""; flex: none; width: 8px; height: 8px; margin: 0 4px 0 auto; rotate: 45deg;
  border: solid var(--secondary); border-width: 2px 2px 0 0; }
.icon { flex: none; width: 40px; height: 40px; padding: 10px; border-radius: 50%; overflow: visible;
  fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.centered .icon { width: 64px; height: 64px; padding: 17px; }
.notice { padding: 12px; border-radius: 14px; }
.good { color: var(--good); background: var(--good-tint); }
.waiting { color: var(--waiting); background: var(--waiting-tint); }
.info { color: var(--info); background: var(--info-tint); }
.bad { color: var(--bad); background: var(--bad-tint); }
.purple { color: var(--purple); background: var(--purple-tint); }
.qr { width: 100%; max-width: 260px; border-radius: 14px; background: #FFF; }
.account { width: 100%; padding: 12px 8px; border-radius: 14px; background: var(--inset); }
.account b { font-size: clamp(1.0625rem, 5.6vw, 1.375rem); word-spacing: .15em; user-select: all; }
.button { display: grid; place-items: center; width: 100%; min-height: 52px; border: 1px solid var(--outline);
  border-radius: 14px; color: inherit; font-size: .9375rem; font-weight: 700; }
button.button { border: 0; background: var(--primary); color: var(--on-primary); }
.button[hidden] { display: none; }
`;
