import { CURRENCY_NAMES } from '@/constants/currencies';
import { LIGHT_PALETTE } from '@/constants/palette';
import { strings } from '@/constants/translations/en';
import { formatShortDay, type LocalTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { formatAverage } from '@/utils/number';

import type { RankedDish } from '../repository/dish-ranking-repository';
import type { RankedPlace } from '../repository/insights-repository';
import { html, type Markup } from '../utils/markup';
import { YEAR_REPORT_STYLES } from '../utils/year-report-styles';
import type { YearInsights } from './insights-service';
import { createHeadlineFigures, createMonthlySeries } from './insights-text';

interface YearReport {
  insights: YearInsights;
  bestPlaces: RankedPlace[];
  /** The data URI for each of `insights.bestDishes`, or null without a photo. */
  dishPhotoUris: (string | null)[];
  locale: string;
  createdAt: LocalTime;
}

interface ListRow {
  rank?: number;
  title: string;
  detail?: string | null;
  value: Markup | string;
}

const text = strings.journal.insights;
const DISHES_PER_ROW = 3;
const MAX_BAR_HEIGHT_PX = 160;

/** The ribbon and fork of the app icon. */
const RIBBON = html`<svg viewBox="296 120 432 740">
  <path d="M296 120h432v740L512 716 296 860z" fill="${LIGHT_PALETTE.gold}" />
  <g stroke="${LIGHT_PALETTE.navy}" stroke-width="42" stroke-linecap="round">
    <path d="M432 280v110M512 280v330M592 280v110" />
    <path d="M432 390a80 80 0 0 0 160 0z" fill="${LIGHT_PALETTE.navy}" stroke-linejoin="round" />
  </g>
</svg>`;

export function renderYearReport(report: YearReport): string {
  const { insights, locale } = report;
  const figures = createHeadlineFigures(insights, insights.spending[0], locale).map(
    ({ label, value }) => html`<div><strong>${value}</strong><small>${label}</small></div>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${strings.common.appName} ${insights.year}</title>
        ${YEAR_REPORT_STYLES}
      </head>
      <body>
        <header>
          ${RIBBON}
          <h1>${insights.year}</h1>
          <p class="title">${text.report.title}</p>
          <p class="summary">
            ${text.report.formatSummary(insights.visitCount, insights.placeCount)}
          </p>
        </header>
        <div class="grid figures">${figures}</div>
        ${renderBestDishes(report)} ${renderChart(report)} ${renderLists(report)}
        <footer>${text.report.formatFooter(formatShortDay(report.createdAt))}</footer>
      </body>
    </html>`.source;
}

function renderBestDishes({ insights, dishPhotoUris }: YearReport): Markup | null {
  if (insights.bestDishes.length === 0) return null;
  const dishes = insights.bestDishes.map((dish, index) =>
    renderDish(dish, index + 1, dishPhotoUris[index]),
  );
  // One grid a row lets a page break fall between the rows.
  const rows = [dishes.slice(0, DISHES_PER_ROW), dishes.slice(DISHES_PER_ROW)];
  return html`<section>
    <h2>${text.bestDishes}</h2>
    ${rows.map((row) => row.length > 0 && html`<div class="grid dishes unbroken">${row}</div>`)}
  </section>`;
}

function renderDish(dish: RankedDish, rank: number, photoUri?: string | null): Markup {
  const photo = photoUri
    ? html`<img class="photo" alt="" src="${photoUri}" />`
    : html`<div class="photo">${rank}</div>`;
  return html`<div class="dish">
    ${photo}
    <span class="rating">★ ${formatAverage(dish.averageRating)}</span>
    <p><strong>${dish.name}</strong><small>${dish.placeName}</small></p>
  </div>`;
}

/** Charts visits, which unlike spending cover every currency. */
function renderChart({ insights, locale }: YearReport): Markup {
  const { title, values, peakIndex } = createMonthlySeries(insights, undefined, locale);
  const columns = values.map((value, index) => {
    const height = Math.round((value / Math.max(...values, 1)) * MAX_BAR_HEIGHT_PX);
    return html`<div>
      <b>${value > 0 && value}</b>
      <div
        class="bar ${index === peakIndex && 'peak'} ${value === 0 && 'zero'}"
        style="height: ${height}px"
      ></div>
      <small>${strings.dates.shortMonths[index] ?? ''}</small>
    </div>`;
  });
  return html`<section class="unbroken">
    <h2>${title}</h2>
    <div class="chart">${columns}</div>
  </section>`;
}

function renderLists({ insights, bestPlaces, locale }: YearReport): Markup {
  const { formatVisitCount } = strings.common;
  const bestPlaceRows = bestPlaces.map((place, index) => ({
    rank: index + 1,
    title: place.name,
    detail: place.cuisine,
    value: html`<span class="star">★</span> ${formatAverage(place.rating)}`,
  }));
  const topPlaceRows = insights.topPlaces.map((place, index) => ({
    rank: index + 1,
    title: place.name,
    detail: place.cuisine,
    value: formatVisitCount(place.visitCount),
  }));
  const cuisineRows = insights.topCuisines.map((cuisine, index) => ({
    rank: index + 1,
    title: cuisine.name,
    value: formatVisitCount(cuisine.visitCount),
  }));
  const spendingRows = insights.spending.map(({ currency, totalMinor }) => ({
    title: CURRENCY_NAMES[currency] ?? currency,
    value: formatMoney(totalMinor, currency, locale),
  }));
  return html`<div class="columns unbroken">
      ${renderList(text.report.bestPlaces, bestPlaceRows)}
      ${renderList(text.report.mostVisited, topPlaceRows)}
    </div>
    <div class="columns unbroken">
      ${renderList(text.topCuisines, cuisineRows)}
      ${renderList(text.spendingByCurrency, spendingRows)}
    </div>`;
}

function renderList(heading: string, rows: ListRow[]): Markup | null {
  if (rows.length === 0) return null;
  const listItems = rows.map(
    ({ rank, title, detail, value }) =>
      html`<li>
        ${rank !== undefined && html`<span class="rank">${rank}</span>`}
        <p><strong>${title}</strong><small>${detail ?? ''}</small></p>
        <b>${value}</b>
      </li>`,
  );
  return html`<section>
    <h2>${heading}</h2>
    <ul>
      ${listItems}
    </ul>
  </section>`;
}
