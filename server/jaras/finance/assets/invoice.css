@font-face {
  font-family: 'IBM Plex Sans Arabic';
  font-weight: 400;
  src: url('fonts/IBMPlexSansArabic-Regular.ttf');
}

@font-face {
  font-family: 'IBM Plex Sans Arabic';
  font-weight: 700;
  src: url('fonts/IBMPlexSansArabic-Bold.ttf');
}

@page {
  size: A4;
  margin: 0;
}

:root {
  --navy: #0d1b2a;
  --amber: #f5a623;
  --pale-blue: #eef3fa;
  --border: #c8d8e8;
  --muted-text: #526476;
  --green-fill: #d4edda;
  --green-text: #166b41;
  --page-gutter: 16mm;
  --card-padding: 5mm;
  --card-radius: 3.5mm;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  color: var(--navy);
  font-family: 'IBM Plex Sans Arabic', sans-serif;
  font-size: 10.5pt;
  line-height: 1.5;
  print-color-adjust: exact;
}

header,
.total {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
}

h2,
aside,
footer {
  display: flex;
  justify-content: space-between;
  gap: 8mm;
}

header {
  padding: 13mm var(--page-gutter) 10mm;
  border-bottom: 1.5mm solid var(--amber);
  background: var(--navy);
  color: white;
}

h1 {
  font-size: 20pt;
}

.month {
  color: var(--amber);
  font-size: 13pt;
}

.brand {
  font-weight: 700;
  text-align: center;
}

.brand svg {
  width: 15mm;
  fill: var(--amber);
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 5mm;
  padding: 9mm var(--page-gutter) 4mm;
}

section {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  break-inside: avoid;
}

h2 {
  padding: 2mm var(--card-padding);
  background: var(--pale-blue);
  font-size: 10pt;
}

.store {
  padding: 3mm var(--card-padding) 4mm;
  color: var(--muted-text);
  text-align: center;
  overflow-wrap: anywhere;
}

.store-name {
  color: var(--navy);
  font-size: 16pt;
  font-weight: 700;
}

table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}

tr + tr {
  border-top: 1px solid var(--pale-blue);
}

th {
  width: 36%;
  padding: 1.5mm var(--card-padding);
  color: var(--muted-text);
  font-weight: 400;
  text-align: start;
}

td {
  text-align: center;
}

.subtotal {
  border-top-color: var(--border);
}

.subtotal > * {
  color: var(--navy);
  font-weight: 700;
}

.total {
  padding: 3.5mm var(--card-padding);
  background: var(--amber);
  font-size: 13pt;
  font-weight: 700;
}

.total strong {
  font-size: 24pt;
}

.total small {
  font-size: 12pt;
  font-weight: 400;
}

aside {
  padding: 3.5mm var(--card-padding);
  border-radius: var(--card-radius);
  background: var(--green-fill);
  color: var(--green-text);
  font-size: 10pt;
}

aside strong {
  display: block;
}

footer {
  margin: 0 var(--page-gutter);
  padding: 3mm 0 10mm;
  border-top: 1px solid var(--border);
  color: var(--muted-text);
  font-size: 9pt;
}
