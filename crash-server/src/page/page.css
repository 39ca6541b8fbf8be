@font-face {
  font-family: Barlow;
  src: url(regular.woff2);
}
@font-face {
  font-family: Barlow;
  font-weight: 600;
  src: url(semibold.woff2);
}
@font-face {
  font-family: Numerals;
  font-weight: 600;
  src: url(numerals.woff2);
}

:root {
  color-scheme: light dark;
  --ground: light-dark(#eef2f6, #060b14);
  --panel: light-dark(#ffffff, #0f1826);
  --text: light-dark(#0b1626, #eef3fa);
  --muted: light-dark(#526176, #97a6bc);
  --line: light-dark(#dbe2eb, #223047);
  --trace: light-dark(#0b68c4, #5cb8ff);
  --elevated: light-dark(#8f5400, #ffc04d);
  --high: light-dark(#c21f32, #ff8088);
  --code: 0.8125rem/1.5 ui-monospace, Menlo, Consolas, 'DejaVu Sans Mono', monospace;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  max-width: 1120px;
  margin: auto;
  padding: 0 16px 48px;
  background: var(--ground);
  color: var(--text);
  font:
    1rem/1.4 Barlow,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
a {
  color: inherit;
}
b,
h1,
h2,
h3,
th {
  font-weight: 600;
}
h1 {
  font-size: 2rem;
  line-height: 1.2;
}
h1.cause {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.0625rem;
}
h3 {
  margin: 24px 0 8px;
  color: var(--muted);
  font-size: 0.875rem;
}
code,
pre,
.stack {
  font: var(--code);
}
pre {
  white-space: pre-wrap;
}
ol,
ul {
  list-style: none;
}
rect {
  fill: var(--trace);
}
:focus-visible {
  outline: 2px solid var(--trace);
  outline-offset: 2px;
}

header a,
.back {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  font-weight: 600;
  text-decoration: none;
}
header {
  margin-bottom: 24px;
  padding: 8px 0;
  border-bottom: 1px solid var(--line);
}
header svg {
  width: 28px;
  fill: none;
  stroke: var(--trace);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.back {
  margin-top: -16px;
  color: var(--muted);
}
.back::before {
  content: '‹' / '';
}
.muted,
.lead,
.facts,
.hint,
dt,
figcaption,
label,
thead {
  color: var(--muted);
}
.panel {
  margin-bottom: 16px;
  padding: 24px;
  border-radius: 14px;
  background: var(--panel);
}
.notice {
  padding: 64px 24px;
  text-align: center;
}
.notice p {
  max-width: 32rem;
  margin: 8px auto 0;
  color: var(--muted);
}
.facts {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 4px 16px;
  margin-top: 4px;
  font-size: 0.875rem;
  font-weight: 400;
}
.lead {
  margin: 8px 0 24px;
}
.label {
  padding: 1px 8px;
  border-radius: 6px;
  background: color-mix(in srgb, currentColor 11%, var(--panel));
  font-size: 0.8125rem;
  font-weight: 600;
}
.high {
  color: var(--high);
}
.elevated {
  color: var(--elevated);
}

.summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 24px 48px;
}
.summary dl {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 32px;
}
.summary figure {
  flex: 1 1 320px;
  min-width: 0;
}
dd,
td.numeral {
  font:
    600 1.375rem/1.1 Numerals,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
dd {
  font-size: 3rem;
}
.bars {
  display: block;
  width: 100%;
  height: 88px;
  border-bottom: 1px solid var(--line);
}
.bars rect:hover {
  fill: var(--text);
}
figcaption {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  margin-top: 4px;
  font-size: 0.8125rem;
}

.controls,
.controls form,
.pager {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.controls {
  justify-content: space-between;
  margin: 24px 0 12px;
}
.segments {
  display: flex;
  border-radius: 10px;
  background: var(--panel);
}
.segments a,
.pager a,
select,
button {
  padding: 13px 16px;
  border: 0;
  border-radius: 10px;
  background: var(--panel);
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
select {
  max-width: 12rem;
  height: 48px;
  padding-block: 0;
  border-inline-end: 8px solid transparent;
}
.segments [aria-current='true'] {
  background: var(--text);
  color: var(--panel);
}
.pager {
  justify-content: end;
  margin-bottom: 16px;
}

.causes {
  width: 100%;
  padding: 0 12px;
  border-spacing: 0;
}
.causes :is(th, td) {
  padding: 16px 12px;
  text-align: start;
}
.causes thead th {
  padding-block: 12px;
  font-size: 0.875rem;
}
.causes tbody :is(th, td) {
  border-top: 1px solid var(--line);
}
.causes a {
  text-decoration: none;
}
.causes a:hover {
  text-decoration: underline;
}
.causes .trend {
  width: 168px;
}
.causes .bars {
  height: 32px;
}
.causes .numeral {
  width: 1%;
  text-align: end;
  white-space: nowrap;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 300px;
  gap: 0 16px;
}
.breakdown li {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 4px 12px;
  margin-top: 12px;
  font-variant-numeric: tabular-nums;
}
.breakdown svg {
  grid-column: 1 / -1;
  width: 100%;
  height: 4px;
  border-radius: 2px;
  background: var(--line);
}
.breakdown p,
.hint {
  margin-top: 12px;
  font-size: 0.875rem;
}
.report h2 code {
  margin-inline-start: 8px;
  color: var(--muted);
}
.report pre {
  margin-top: 4px;
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--ground);
}
.report .message {
  margin-top: 16px;
}
.breadcrumbs {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 8px;
}
.breadcrumbs li + li::before {
  content: '›' / '';
  margin-inline-end: 8px;
  color: var(--muted);
}
.breadcrumbs li:last-child {
  font-weight: 600;
}
.stack li {
  padding: 8px 0;
  border-top: 1px solid var(--line);
}
.reports h2 {
  margin-bottom: 12px;
}
.reports a {
  display: grid;
  grid-template-columns: 4fr 1.5fr 4fr 3fr;
  gap: 0 12px;
  padding: 13px 0;
  border-top: 1px solid var(--line);
  font-size: 0.9375rem;
  text-decoration: none;
}
.reports a:is(:hover, [aria-current='true']) {
  color: var(--trace);
}
.reports [aria-current='true'] {
  font-weight: 600;
}

@media (width < 800px) {
  .panel:not(.causes, .notice) {
    padding: 16px;
  }
  .columns {
    display: block;
  }
  .causes {
    padding: 0 8px;
  }
  .causes :is(th, td) {
    padding-inline: 8px;
  }
  .causes .trend {
    display: none;
  }
  .reports a {
    grid-template-columns: 1fr auto;
  }
}
