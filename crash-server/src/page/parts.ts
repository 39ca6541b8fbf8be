import { html } from 'hono/html';
import type { CrashKind } from '@/crash/report';
import type { Tally } from '../store/queries';
import type { Html } from './layout';

const KINDS: Record<CrashKind, { label: string; endsApp: boolean }> = {
  fatal: { label: 'Crash', endsApp: true },
  native: { label: 'Native crash', endsApp: true },
  anr: { label: 'Not responding', endsApp: true },
  render: { label: 'Screen error', endsApp: false },
  rejection: { label: 'Unhandled rejection', endsApp: false },
  background: { label: 'Background run', endsApp: false },
  error: { label: 'Error', endsApp: false },
};

const NUMBER = new Intl.NumberFormat('en');
const DATE = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', timeZone: 'UTC' });
const DATE_TIME = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short', timeZone: 'UTC' });

export const number = (value: number) => NUMBER.format(value);
export const dateTime = (time: number) => `${DATE_TIME.format(time)} UTC`;
const counted = (value: number, noun: string) => `${number(value)} ${noun}${value === 1 ? '' : 's'}`;
export const headline = (title: string) => title || 'No message';
const date = (day: string) => DATE.format(new Date(day));

export function link(query: Record<string, string | number>): string {
  const given = Object.entries(query).filter(([, value]) => value !== '');
  return `?${new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString()}`;
}

export function kindLabel(kind: string): Html {
  const { label, endsApp } = KINDS[kind as CrashKind];
  return html`<span class="label ${endsApp ? 'high' : 'elevated'}">${label}</span>`;
}

export function figure(name: string, value: number): Html {
  return html`<div class="figure">
    <dt>${name}</dt>
    <dd>${number(value)}</dd>
  </div>`;
}

export function bars(trend: Tally[]): Html {
  const peak = Math.max(1, ...trend.map(({ reports }) => reports));
  const total = trend.reduce((sum, { reports }) => sum + reports, 0);
  const days = trend.map(({ value, reports }, index) => {
    if (reports === 0) return '';
    const height = Math.max(4, Math.round((reports / peak) * 100));
    return html`<rect x="${index + 0.15}" y="${100 - height}" width="0.7" height="${height}">
      <title>${date(value)}: ${counted(reports, 'report')}</title>
    </rect>`;
  });
  return html`<svg
    class="bars"
    viewBox="0 0 ${trend.length} 100"
    preserveAspectRatio="none"
    role="img"
    aria-label="${counted(total, 'report')} in the last ${trend.length} days"
  >
    ${days}
  </svg>`;
}

export function summary(figures: Html[], trend: Tally[]): Html {
  const peak = Math.max(...trend.map(({ reports }) => reports));
  return html`<section class="panel summary">
    <dl>${figures}</dl>
    <figure>
      ${bars(trend)}
      <figcaption>
        <span>${date(trend[0]!.value)}</span>
        <span>Reports a day, at most ${number(peak)}</span>
        <span>Today</span>
      </figcaption>
    </figure>
  </section>`;
}

export function pager(page: number, hasMore: boolean, linkTo: (page: number) => string): Html {
  return html`<nav class="pager" aria-label="Pages">
    ${page > 1 && html`<a href="${linkTo(page - 1)}">Previous</a>`}
    ${hasMore && html`<a href="${linkTo(page + 1)}">Next</a>`}
  </nav>`;
}
