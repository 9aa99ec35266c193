import { LIGHT_PALETTE as palette } from '@/constants/palette';

import { html } from './markup';

/**
 * Widths are fluid and no height fills a page, because iOS and Android map CSS pixels to paper at
 * different scales. Without `print-color-adjust`, both leave out the backgrounds.
 */
// prettier-ignore
export const YEAR_REPORT_STYLES = html`<style>
  * { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { color: ${palette.text}; font: 13px/1.35 Inter, -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
  section, footer { margin-top: 22px; }
  .unbroken { break-inside: avoid; page-break-inside: avoid; }
  h2 { margin-bottom: 10px; color: ${palette.navy}; font-size: 17px; }
  strong, small { display: block; }
  small { color: ${palette.mutedText}; font-size: 12px; }
  footer { color: ${palette.mutedText}; font-size: 12px; text-align: center; }

  header { position: relative; padding: 56px 36px 44px; border-radius: 20px; color: ${palette.onHeader}; background: linear-gradient(150deg, ${palette.headerStart}, ${palette.headerEnd}); }
  header h1 { color: ${palette.gold}; font-size: 88px; line-height: 1.05; letter-spacing: -3px; }
  header .title { font-size: 24px; font-weight: 700; }
  header .summary { margin-top: 4px; color: ${palette.onHeaderMuted}; font-size: 15px; }
  header svg { position: absolute; top: 0; right: 40px; width: 84px; }

  .grid { display: grid; gap: 12px; }
  .figures { grid-template-columns: repeat(4, 1fr); margin-top: 12px; }
  .figures div { padding: 14px 16px; border-radius: 14px; background: ${palette.background}; }
  .figures strong { color: ${palette.navy}; font-size: 24px; white-space: nowrap; }

  .dishes { grid-template-columns: repeat(3, minmax(0, 1fr)); margin-top: 12px; }
  .dish { position: relative; overflow: hidden; border: 1px solid ${palette.border}; border-radius: 14px; }
  .dish .photo { display: grid; place-items: center; width: 100%; aspect-ratio: 1.1; object-fit: cover; }
  .dish div.photo { color: ${palette.link}; background: ${palette.linkTint}; font-size: 56px; font-weight: 700; }
  .dish .rating { position: absolute; top: 10px; left: 10px; padding: 3px 8px; border-radius: 8px; color: ${palette.navy}; background: ${palette.gold}; font-size: 12px; font-weight: 700; }
  .dish p { padding: 10px 12px 12px; }
  .dish strong { font-size: 14px; }

  .chart { display: flex; align-items: flex-end; padding: 16px 10px 10px; border: 1px solid ${palette.border}; border-radius: 14px; }
  .chart > div { display: flex; flex: 1; flex-direction: column; align-items: center; min-width: 0; }
  .chart b { font-size: 12px; font-weight: 600; white-space: nowrap; }
  .chart .bar { width: 66%; min-height: 3px; margin: 4px 0 6px; border-radius: 7px; background: ${palette.link}; }
  .chart .peak { background: ${palette.gold}; }
  .chart .zero { background: ${palette.border}; }

  .columns { display: flex; gap: 28px; }
  .columns section { flex: 1; min-width: 0; }
  li { display: flex; align-items: center; gap: 10px; padding: 9px 0; border-top: 1px solid ${palette.border}; }
  li p { flex: 1; min-height: 24px; align-content: center; }
  li b { white-space: nowrap; }
  .rank { flex: none; width: 24px; border-radius: 8px; color: ${palette.link}; background: ${palette.linkTint}; font-size: 12px; font-weight: 700; line-height: 24px; text-align: center; }
  li:first-child .rank { color: ${palette.navy}; background: ${palette.gold}; }
  .star { color: ${palette.star}; }
</style>`;
