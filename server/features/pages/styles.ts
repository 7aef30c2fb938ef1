import { colors } from '@/domain/look/colors';

const BASE_STYLES = `
*{box-sizing:border-box;margin:0}
body{background:${colors.page};color:${colors.ink};font:1rem/1.5 system-ui,sans-serif;overflow-wrap:anywhere}
a{color:${colors['action-ink']}}
h1{line-height:1.2;hyphens:auto;hyphenate-limit-chars:16 4 4}
ul{padding:0;list-style:none}
svg{display:block}
.muted{color:${colors.muted};font-size:.875em}
.row{display:flex;align-items:center;gap:.6em}
.icon{flex:none;width:1.15em}
.logo{flex:none;display:grid;place-items:center;width:2.75em;height:2.75em;border-radius:.4em;object-fit:contain}
span.logo{background:${colors['action-tint']};color:${colors['action-ink']};font-weight:700}
.facts{display:grid;gap:.25em}
.chips{display:flex;flex-wrap:wrap;gap:.4em}
.chips li{padding:.25em .8em;border-radius:1em;background:${colors.fill};font-size:.875em;font-weight:500}
.button{display:block;width:100%;padding:12px 16px;border:0;border-radius:12px;background:${colors.action};color:${colors.inverse};font:inherit;font-weight:600;text-align:center;text-decoration:none;cursor:pointer}
.button:hover,.button:active{background:${colors['action-ink']}}
:focus-visible{outline:2px solid ${colors.action};outline-offset:2px}`;

export const PAGE_STYLES = `${BASE_STYLES}
html{scroll-padding-bottom:8rem}
body{display:flex;flex-direction:column;min-height:100dvh}
h1{font-size:1.5rem}
.row h1{font-size:1.25rem}
h2{font-size:1.125rem}
h3,legend,label[for]{font-size:1rem;font-weight:600}
header,.action{background:${colors.surface};box-shadow:0 0 0 1px ${colors.hairline}}
header a{display:block;width:fit-content;padding:14px 0}
.wordmark{height:28px}
.column{width:100%;max-width:672px;margin:0 auto;padding:0 16px}
main.column{flex:1;display:grid;grid-template-columns:100%;align-content:start;gap:12px;padding:16px}
.card{overflow:hidden;border-radius:16px;background:${colors.surface};box-shadow:0 1px 4px ${colors.shadow}}
.stack{display:grid;gap:12px;padding:16px}
.head{padding:12px 12px 0;border-bottom:3px solid}
.head li{background:${colors.surface};font-size:.75rem;font-weight:600}
.picture{width:100%;height:clamp(104px,22vw,150px);margin-top:8px}
.prose{white-space:pre-line}
.prose,h1,b,textarea{unicode-bidi:plaintext}
[dir=rtl] .card :is(h1,b,bdi){text-align:right}
[dir=rtl] .list .icon{scale:-1 1}
.map{width:100%;height:200px;border-radius:12px;background:${colors.fill};fill:${colors.muted};font-size:11px;text-anchor:middle;direction:ltr}
.map .area{fill:${colors['action-tint']};stroke:${colors.action}}
.map .spot{fill:${colors.action}}
.map .place{fill:${colors.ink};font-weight:700}
.list{display:grid;gap:8px;padding:0;border:0}
.list .row{padding:12px;border-radius:12px;background:${colors.fill};color:inherit;text-decoration:none}
.list .row:hover,.list .row:has(:checked){background:${colors['action-tint']}}
.list div{flex:1}
legend{padding:0 0 8px}
input{flex:none;appearance:none;width:44px;height:44px;margin:-10px;background:radial-gradient(${colors.surface} 9px,${colors.outline} 10px,transparent 11px)}
input:checked{background:radial-gradient(${colors.surface} 4px,${colors.action} 5px 10px,transparent 11px)}
@media(forced-colors:active){input{appearance:auto}}
textarea{padding:12px;border:1px solid ${colors.outline};border-radius:12px;font:inherit;resize:vertical}
.link{justify-self:center;padding:12px;font-weight:600;text-decoration:none}
.notice{margin:12vh auto;max-width:400px;padding-inline:0;text-align:center;text-wrap:balance}
.action{position:sticky;bottom:0;padding:12px 0 max(8px,env(safe-area-inset-bottom));text-align:center}
.action p{margin-top:6px;font-size:.75rem;text-wrap:balance}
footer{display:flex;flex-wrap:wrap;justify-content:center;padding-bottom:8px}
footer a{padding:12px 10px;color:inherit}`;

// Everything is in em, of which the sheet is 42 wide: on paper 5 mm each, on a narrow screen less.
export const POSTER_STYLES = `${BASE_STYLES}
@page{size:A4;margin:0}
.button{width:auto;margin:16px auto}
.button[hidden]{display:none}
@media print{.button{display:none}body{background:none}}
main{display:flex;flex-direction:column;width:42em;height:59.3em;margin:auto;overflow:hidden;background:${colors.surface};font-size:5mm;line-height:1.3;print-color-adjust:exact;-webkit-print-color-adjust:exact}
@media screen{body{background:${colors['mist-deep']}}main{margin-block:16px;font-size:min(5mm,2.2vw);box-shadow:0 2px 12px ${colors['shadow-deep']}}}
.head{flex:1;display:flex;flex-direction:column;min-height:8em;padding:2.4em 3em 0;border-bottom:.3em solid}
.head p{font-size:3.6em;font-weight:800;letter-spacing:-.02em}
.picture{flex:1 1 0;min-height:0;width:100%}
.job{display:grid;gap:1.1em;padding:2em 3em}
.job>*{font-size:1.25em}
.job h1{font-size:2.9em;letter-spacing:-.02em}
.job h1.long{font-size:2.3em}
.job:has(.long){padding-inline:3.53em;font-size:.85em}
.scan{display:flex;align-items:center;gap:1.6em;margin:0 3em;padding:1em 0 2em;border-top:1px solid ${colors.hairline}}
.qr{flex:none;width:16em;margin-left:-1.5em}
.scan div+div{display:grid;gap:.8em}
h2{font-size:1.7em}
.scan .muted{font-size:.7em}
.wordmark{height:2em}`;
