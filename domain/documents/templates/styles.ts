import { LIGHT_COLORS as COLORS } from '@/data/palette';
import { PAGE_MARGIN_PT } from '@/data/paper';

/** Sets no page margin: the PDF renderer and the viewer each add `PAGE_MARGIN_PT`. */
export const STYLES = `
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
h1, h2, h3, p, body { margin: 0; }
body {
  font: 9.5pt/1.4 "Helvetica Neue", Helvetica, Arial, sans-serif;
  color: ${COLORS.text};
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
bdi { white-space: pre-wrap; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
td, th { padding: 3pt 0 3pt 8pt; text-align: left; vertical-align: top; }
td:first-child, th:first-child { padding-left: 0; }
td, th { border-bottom: 0.75pt solid ${COLORS.border}; }
th { font-size: 8.5pt; font-weight: normal; color: ${COLORS.textSecondary}; }
tr, .block { break-inside: avoid; }
h3 { break-after: avoid; }
.sheet + .sheet { margin-top: 32pt; }
.section { margin-top: 14pt; }
.spread { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; }
.columns { display: flex; gap: 16pt; }
.columns > * { flex: 1; min-width: 0; }
.fixed { flex: none; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
.muted { color: ${COLORS.textSecondary}; font-weight: normal; }
.small { font-size: 8.5pt; }
.label {
  margin-bottom: 3pt;
  font-size: 7.5pt;
  font-weight: bold;
  letter-spacing: 0.06em;
  text-transform: uppercase;
  color: ${COLORS.textSecondary};
}

header { display: flex; gap: 12pt; padding-bottom: 14pt; border-bottom: 2pt solid ${COLORS.accent}; }
.logo { flex: none; width: 54pt; height: 54pt; border-radius: 9pt; object-fit: contain; }
.company { flex: 1; min-width: 0; }
.company-name { font-size: 14pt; line-height: 1.3; font-weight: bold; }
h1 { font-size: 20pt; line-height: 1.25; color: ${COLORS.header}; }
h2 { font-size: 16pt; color: ${COLORS.header}; }

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 8pt 20pt;
  padding: 12pt 16pt;
  border-radius: 9pt;
  background: ${COLORS.surfaceWarm};
}
.facts > div { flex: auto; }
.facts b { font-size: 13pt; }

.price td { padding-top: 4pt; padding-bottom: 4pt; }
.price-label { width: 32%; }
.price-amount { width: 30%; }
.total td { border: 0; font-size: 15pt; font-weight: bold; color: ${COLORS.header}; }

.signatures { gap: 32pt; }
.ink { display: flex; justify-content: space-between; align-items: flex-end; gap: 8pt; height: 40pt; }
.ink svg { flex: 1; min-width: 0; height: 40pt; }
.ink path {
  fill: none;
  stroke: ${COLORS.text};
  stroke-width: 1.2pt;
  stroke-linecap: round;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}
.signature-line { margin-top: 2pt; padding-top: 3pt; border-top: 1pt solid ${COLORS.textSecondary}; }

.room-heading { margin-top: 16pt; padding-bottom: 4pt; border-bottom: 1.5pt solid ${COLORS.header}; }
.room-heading h3 { min-width: 0; font-size: 12pt; }
.room-heading .muted { margin-left: 3pt; font-size: 9.5pt; white-space: nowrap; }
.room-body { display: flex; align-items: flex-start; gap: 14pt; }
.room-rows { flex: 1; min-width: 0; }
.plan { flex: none; width: 120pt; margin-top: 8pt; }
.size-column { width: 122pt; }
.qty-column { width: 32pt; }
.volume-column { width: 76pt; }
.tick-column { width: 156pt; }
.tick-column, .ticks { padding-left: 18pt; }
.handling { font-weight: bold; color: ${COLORS.warning}; }
.room-note { margin-top: 5pt; break-before: avoid; }
.tick {
  display: inline-block;
  width: 10.5pt;
  height: 10.5pt;
  margin: 1pt 3pt 1pt 0;
  border: 0.75pt solid ${COLORS.textSecondary};
  border-radius: 2pt;
  vertical-align: top;
}
.inventory-total { font-size: 12pt; }
.inventory-total, footer, footer p + p { break-before: avoid; }

.plan path { fill: none; }
.plan .floor { fill: ${COLORS.surfaceWarm}; }
.plan .piece { fill: ${COLORS.pieceFill}; stroke: ${COLORS.pieceStroke}; }
.plan .piece-off { stroke: ${COLORS.borderStrong}; }
.plan .wall { stroke: ${COLORS.icon}; stroke-linecap: square; }
.plan .door { stroke: ${COLORS.surfaceWarm}; }
.plan .window { stroke: ${COLORS.infoFill}; }

@media screen {
  .sheet + .sheet {
    margin: ${PAGE_MARGIN_PT}pt -${PAGE_MARGIN_PT}pt 0;
    padding: ${PAGE_MARGIN_PT}pt ${PAGE_MARGIN_PT}pt 0;
    border-top: 20pt solid ${COLORS.border};
  }
}`;
