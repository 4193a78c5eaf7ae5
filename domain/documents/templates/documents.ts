export const LAYOUT_TEMPLATE = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="format-detection" content="telephone=no, email=no, address=no, date=no">
<title>{{title}}</title>
<style>{{{styles}}}</style>
</head>
<body>{{>body}}</body>
</html>`;

export const QUOTE_TEMPLATE = `
<section class="sheet">
{{>header}}
<div class="section price">
  <h3 class="label">Price</h3>
  <table>
    <colgroup><col class="price-label"><col><col class="price-amount"></colgroup>
    <tbody>
      {{#priceLines}}
      <tr><td><bdi>{{label}}</bdi></td><td class="muted">{{detail}}</td><td class="number">{{amount}}</td></tr>
      {{/priceLines}}
    </tbody>
  </table>
  <table class="block">
    <colgroup><col class="price-label"><col><col class="price-amount"></colgroup>
    <tbody>
      <tr><td colspan="2"><b>Subtotal</b></td><td class="number"><b>{{subtotal}}</b></td></tr>
      {{#tax}}
      <tr><td><bdi>{{label}}</bdi></td><td class="muted">{{detail}}</td><td class="number">{{amount}}</td></tr>
      {{/tax}}
      <tr class="total"><td>Total</td><td colspan="2" class="number">{{total}}</td></tr>
      {{#deposit}}
      <tr><td>Deposit</td><td class="muted">{{detail}}</td><td class="number">{{amount}}</td></tr>
      {{/deposit}}
    </tbody>
  </table>
</div>
{{>notes}}
<div class="section block">
<h3 class="label">Acceptance of {{title}}</h3>
<div class="columns signatures">
  <div>
    <div class="ink">
      {{#signature}}
      <svg viewBox="0 0 {{width}} {{height}}" preserveAspectRatio="xMinYMax" role="img" aria-label="Signature"><path d="{{path}}"/></svg>
      <span class="fixed">{{signedOn}}</span>
      {{/signature}}
    </div>
    <div class="signature-line spread muted"><span>Customer signature</span><span class="fixed">Date</span></div>
  </div>
  <div>
    <div class="ink"></div>
    <div class="signature-line spread muted">
      <span>{{#companyName}}For <bdi>{{.}}</bdi>{{/companyName}}{{^companyName}}Company signature{{/companyName}}</span>
      <span class="fixed">Date</span>
    </div>
  </div>
</div>
</div>
{{>footer}}
</section>
{{#inventory.blocks.length}}<section class="sheet">{{>inventory}}</section>{{/inventory.blocks.length}}`;

/** The crew sheet and the storage inventory. Its view holds no price. */
export const LIST_TEMPLATE = `
<section class="sheet">
{{>header}}
{{>notes}}
{{>inventory}}
{{>footer}}
</section>`;
