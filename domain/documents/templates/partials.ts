/**
 * Users' text is wrapped in `bdi`, so that right-to-left text cannot reorder the text around it.
 */
const header = `
<header>
  {{#logoBase64}}<img class="logo" alt="Logo" src="data:image/png;base64,{{.}}">{{/logoBase64}}
  <div class="company">
    {{#companyName}}<p class="company-name"><bdi>{{.}}</bdi></p>{{/companyName}}
    {{#companyLines}}<p class="muted"><bdi>{{.}}</bdi></p>{{/companyLines}}
  </div>
  <div class="fixed number">
    <h1>{{title}}</h1>
    {{#subtitles}}<p class="muted">{{.}}</p>{{/subtitles}}
  </div>
</header>
<div class="section columns block">
  {{#parties}}
  <div>
    <h3 class="label">{{label}}</h3>
    {{#name}}<p><b><bdi>{{.}}</bdi></b></p>{{/name}}
    {{#lines}}<p><bdi>{{.}}</bdi></p>{{/lines}}
  </div>
  {{/parties}}
</div>
<div class="section facts block">
  {{#facts}}<div><p class="label">{{label}}</p><b><bdi>{{text}}</bdi></b></div>{{/facts}}
</div>`;

const notes = `
{{#notes}}
<div class="section"><h3 class="label">{{label}}</h3><p><bdi>{{text}}</bdi></p></div>
{{/notes}}`;

const plan = `
<svg class="plan" viewBox="{{viewBox}}" stroke-width="{{wallWidth}}" role="img" aria-label="Floor plan">
  <path class="floor" d="{{floorPath}}"/>
  <g stroke-width="{{lineWidth}}">
    {{#pieces}}
    {{#isIncluded}}<path class="piece" d="{{path}}"/>{{/isIncluded}}
    {{^isIncluded}}<path class="piece-off" stroke-dasharray="{{wallWidth}}" d="{{path}}"/>{{/isIncluded}}
    {{/pieces}}
  </g>
  <path class="wall" d="{{wallPath}}"/>
  <path class="door" d="{{doorPath}}"/>
  <path class="window" d="{{windowPath}}"/>
</svg>`;

const rows = `
<table>
  <thead>
    <tr>
      <th>Item</th>
      <th class="size-column">Size</th>
      <th class="qty-column number">Qty</th>
      {{#hasTicks}}<th class="tick-column">Loaded</th>{{/hasTicks}}
      {{^hasTicks}}<th class="volume-column number">Volume</th>{{/hasTicks}}
    </tr>
  </thead>
  <tbody>
    {{#rows}}
    <tr>
      <td>
        <bdi>{{name}}</bdi>
        {{#handling}}<p class="small handling">{{.}}</p>{{/handling}}
        {{#note}}<p class="small muted"><bdi>{{.}}</bdi></p>{{/note}}
      </td>
      <td>{{size}}</td>
      <td class="number">{{qty}}</td>
      {{#hasTicks}}
      <td class="ticks">{{#ticks}}<span class="tick"></span>{{/ticks}}{{^ticks}}________ of {{qty}}{{/ticks}}</td>
      {{/hasTicks}}
      {{^hasTicks}}<td class="number">{{volume}}</td>{{/hasTicks}}
    </tr>
    {{/rows}}
  </tbody>
</table>`;

/** The heading is inside the first block, so that it is never left alone on a page. */
const inventory = `
{{#inventory.blocks}}
<div class="block">
  {{#isFirst}}{{#inventoryTitle}}
  <div class="spread"><h2>{{.}}</h2><span class="muted">{{title}}</span></div>
  {{/inventoryTitle}}{{/isFirst}}
  <div class="room-heading spread">
    <h3><bdi>{{roomName}}</bdi> <span class="muted">{{roomDetail}}</span></h3>
    <b class="fixed">{{roomVolume}}</b>
  </div>
  <div class="room-body">
    {{#plan}}{{>plan}}{{/plan}}
    <div class="room-rows">
      {{#rows.length}}{{>rows}}{{/rows.length}}
      {{^rows}}<p class="room-note muted">No items</p>{{/rows}}
    </div>
  </div>
</div>
{{#notMoving.length}}
<p class="room-note muted">Not moving: {{#notMoving}}{{separator}}<bdi>{{name}}</bdi>{{count}}{{/notMoving}}</p>
{{/notMoving.length}}
{{/inventory.blocks}}
<div class="section spread block inventory-total"><b>Total volume</b><b>{{inventory.totalVolume}}</b></div>`;

const footer = `
<footer class="section small muted">
  {{#footerNote}}<p><bdi>{{.}}</bdi></p>{{/footerNote}}
  <p>Volumes are estimates, not certified measurements.</p>
  {{#hasFooterLine}}<p>Made with Roomtally</p>{{/hasFooterLine}}
</footer>`;

export const PARTIALS = { header, notes, plan, rows, inventory, footer };
