import { html } from 'hono/html';
import { parseFrame } from '../stack';
import { getCauses, getLatestReports, getTop, getTotals, getTrend, type Listing, type Top } from '../store/queries';
import { ALL_CAUSES, type CauseRow, type Database } from '../store/schema';
import { RETENTION_DAYS } from '../time';
import { type Html, layout, notice } from './layout';
import { bars, dateTime, figure, headline, kindLabel, link, number, pager, summary } from './parts';

const ROW_TREND_DAYS = 30;
const ORDER_NAMES: Record<Listing['order'], string> = { reports: 'Reports', installs: 'Installs', latest: 'Latest' };

function commonest({ top, distinct }: Top): Html {
  const others = distinct - top.length;
  return html`<bdi>${top.map(({ value }) => value).join(', ')}</bdi>${others > 0 && ` +${number(others)}`}`;
}

async function causeRow(db: Database, cause: CauseRow, now: number): Promise<Html> {
  const [trend, versions, models, [latest]] = await Promise.all([
    getTrend(db, cause.id, ROW_TREND_DAYS, now),
    getTop(db, cause.id, 'version', 3),
    getTop(db, cause.id, 'model', 2),
    getLatestReports(db, cause.id, 1),
  ]);
  const innermost = latest?.stack.split('\n', 50).map(parseFrame).find(Boolean);
  return html`<tr>
    <th scope="row">
      <a href="${link({ cause: cause.id })}">${headline(cause.title)}</a>
      <p class="facts">
        ${latest?.kind && kindLabel(latest.kind)} ${innermost && html`<code>${innermost.name}</code>`}
        <span>${commonest(versions)}</span>
        <span>${commonest(models)}</span>
        <span>${dateTime(cause.last_received_at)}</span>
      </p>
    </th>
    <td class="trend">${bars(trend)}</td>
    <td class="numeral">${number(cause.reports)}</td>
    <td class="numeral">${number(cause.installs)}</td>
  </tr>`;
}

function controls(listing: Listing, versions: Top): Html {
  const names = new Set([...versions.top.map(({ value }) => value), listing.version].filter(Boolean));
  const options = [...names]
    .sort((a, b) => b.localeCompare(a, 'en', { numeric: true }))
    .map((name) => html`<option value="${name}" ${name === listing.version && 'selected'}>${name}</option>`);
  const orders = Object.entries(ORDER_NAMES).map(([order, name]) => {
    const href = link({ order, version: listing.version });
    return html`<a href="${href}" aria-current="${String(order === listing.order)}">${name}</a>`;
  });
  return html`<div class="controls">
    <nav class="segments" aria-label="Order">${orders}</nav>
    <form>
      <input type="hidden" name="order" value="${listing.order}" />
      <label for="version">Seen in</label>
      <select id="version" name="version">
        <option value="">Any version</option>
        ${options}
      </select>
      <button>Show</button>
    </form>
  </div>`;
}

async function causeTable(db: Database, listing: Listing, now: number): Promise<Html> {
  const { causes, hasMore } = await getCauses(db, listing);
  if (causes.length === 0) return notice('No causes here', html`<a href="./">Show all causes</a>`);
  return html`<table class="panel causes">
      <thead>
        <tr>
          <th scope="col">Cause</th>
          <th scope="col" class="trend">${ROW_TREND_DAYS} days</th>
          <th scope="col" class="numeral">Reports</th>
          <th scope="col" class="numeral">Installs</th>
        </tr>
      </thead>
      <tbody>
        ${await Promise.all(causes.map((cause) => causeRow(db, cause, now)))}
      </tbody>
    </table>
    ${pager(listing.page, hasMore, (page) => link({ ...listing, page }))}`;
}

export async function overviewPage(db: Database, listing: Listing, now: number): Promise<Html> {
  const totals = await getTotals(db);
  const heading = html`<h1>Crash reports</h1>
    <p class="lead">Grouped by cause. Each report is kept for ${RETENTION_DAYS} days.</p>`;
  if (totals.reports === 0) {
    const advice = html`Build the app with this server's address and turn on crash reporting in its Settings. A preview
    build has a button there that forces a crash.`;
    return layout('Crash reports', html`${heading}${notice('No reports yet', advice)}`);
  }
  const figures = [figure('Reports', totals.reports), figure('Causes', totals.causes)];
  return layout(
    'Crash reports',
    html`${heading} ${summary(figures, await getTrend(db, ALL_CAUSES, RETENTION_DAYS, now))}
    ${controls(listing, await getTop(db, ALL_CAUSES, 'version', 100))} ${await causeTable(db, listing, now)}`,
  );
}
