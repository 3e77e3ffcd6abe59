@font-face {
  font-family: Newsreader;
  font-weight: 500;
  font-display: swap;
  src: url('@expo-google-fonts/newsreader/500Medium/Newsreader_500Medium.ttf');
}
@font-face {
  font-family: Newsreader;
  font-weight: 500;
  font-style: italic;
  font-display: swap;
  src: url('@expo-google-fonts/newsreader/500Medium_Italic/Newsreader_500Medium_Italic.ttf');
}

:root {
  --sans: system-ui, sans-serif;
  --serif: Newsreader, serif;
  --hairline: var(--stroke-hairline) solid var(--line);
  /* What takes the focus scrolls clear of a toast. */
  scroll-padding-bottom: var(--size-textArea);
}

* {
  box-sizing: border-box;
  min-width: 0;
}
body,
h1,
h2,
h3,
h4,
p,
ul,
ol,
pre,
blockquote,
fieldset {
  margin: 0;
}
body {
  background: var(--paper);
  color: var(--ink);
  font: var(--text-body) var(--sans);
  overflow-wrap: break-word;
}
h1,
.title {
  font: 500 var(--text-title) var(--serif);
}
h2,
.heading {
  font: 500 var(--text-heading) var(--serif);
}
h3 {
  font: 600 var(--text-body) var(--sans);
}
a {
  color: var(--accent);
}
img {
  display: block;
  background: var(--sunken);
  object-fit: cover;
}
:focus-visible {
  outline: var(--stroke-focus) solid var(--accent);
  outline-offset: var(--stroke-focus);
}
[tabindex='-1']:focus {
  outline: none;
}

.lucide {
  flex: none;
  width: var(--icon-medium);
  height: var(--icon-medium);
  stroke-width: var(--stroke-icon);
}
.soft {
  color: var(--soft);
}
.small {
  color: var(--soft);
  font: var(--text-small) var(--sans);
}
.error {
  color: var(--danger);
}
.quotation {
  font: italic 500 var(--text-heading) var(--serif);
}
.as-typed {
  white-space: pre-wrap;
}
