// Mustache escapes each {{value}}. Only the style, which holds nothing of the user's, is left raw.

export const PAGE = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
<style>{{{style}}}</style>
</head>
<body class="{{^overview}}single{{/overview}}">
{{#overview}}
<header><div><small>{{appName}}</small><h1>{{title}}</h1><small>{{summary}}</small></div></header>
<div class="overview">
{{#categories}}<div style="--color: {{color}}">{{> ring}}{{name}}<small>{{due}}</small></div>{{/categories}}
</div>
{{/overview}}
{{#categories}}
<section style="--color: {{color}}">
{{^lists}}<div class="together">{{> heading}}</div>{{/lists}}
{{#lists}}
<div class="together">
{{#isFirst}}{{> heading}}{{/isFirst}}
<h3>{{listName}}</h3>
{{#firstRows}}{{> row}}{{/firstRows}}
</div>
{{#otherRows}}{{> row}}{{/otherRows}}
{{/lists}}
</section>
{{/categories}}
</body>
</html>`;

export const PARTS = {
  heading: `<header><div>
{{#overview}}<h2>{{name}}</h2>{{/overview}}
{{^overview}}<small>{{appName}}</small><h1>{{name}}</h1>{{/overview}}
<small>{{progress}}</small>
</div>{{^overview}}{{> ring}}{{/overview}}</header>`,
  ring: `<svg class="ring" viewBox="0 0 40 40">
<circle cx="20" cy="20" r="18"/>
{{#percent}}<circle class="arc" cx="20" cy="20" r="18" pathLength="100" stroke-dasharray="{{percent}} 100" transform="rotate(-90 20 20)"/>{{/percent}}
<text x="20" y="23">{{percentLabel}}</text>
</svg>`,
  row: `<div class="row">{{#items}}<div class="item{{#done}} done{{/done}}">
<svg class="box" viewBox="0 0 20 20"><rect x="1" y="1" width="18" height="18" rx="5"/>{{#done}}<path d="M5.5 10.5l3 3 6-7"/>{{/done}}</svg>
<p>{{#day}}<small class="day">{{day}}</small>{{/day}}{{text}}{{#home}}<small>{{home}}</small>{{/home}}</p>
</div>{{/items}}</div>`,
};
