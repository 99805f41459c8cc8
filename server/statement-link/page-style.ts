export const PAGE_STYLE = `
:root { --card: #fff; --chip: #eeddc8; --hairline: #e6ded4; --soft: #6b5d4f; --good: #0b7349; --figure: #80583a }
@media (prefers-color-scheme: dark) {
  :root { --card: #231d17; --chip: #43362a; --hairline: #3a3027; --soft: #bfb09f; --good: #6fd3a2; --figure: #6b492f } }
main, section, dl { display: grid; grid-template-columns: minmax(0, 1fr); gap: .75rem }
h1, h2, p, dl, dd { margin: 0 }
h1 { font-size: 1.375rem; line-height: 1.25 }
h2 { font-size: 1.125rem }
header { display: flex; align-items: center; gap: .75rem; padding-block: .25rem .5rem }
header img { flex: none; border-radius: .75rem; background: #fff; object-fit: contain }
section { padding: 1rem; border: 1px solid var(--hairline); border-radius: 1.5rem; background: var(--card) }
small, dt, th { color: var(--soft); font-size: .8125rem; font-weight: 400 }
small { display: block }
dl { gap: .5rem }
dl div { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; column-gap: 1rem }
b, dd, a { font-weight: 600 }
dd { -webkit-user-select: all; user-select: all }
a { padding: .75rem; border-radius: 1.125rem; background: var(--chip); color: inherit; text-align: center; text-decoration: none }
table { width: 100%; border-collapse: collapse; font-size: .9375rem }
th, td { padding: 0 0 .5rem; text-align: start; vertical-align: top }
td { padding-top: .5rem; border-top: 1px solid var(--hairline) }
th + th, td + td { padding-inline-start: .75rem; text-align: end; overflow-wrap: normal; font-variant-numeric: tabular-nums }
th + th, td + td b { white-space: nowrap }
td span { display: inline-block }
footer { padding: .5rem; text-align: center; text-wrap: balance }
.balance { gap: 0; padding: 1.25rem; border: 0; background: var(--figure); color: #fff; --soft: #f4e6d5; print-color-adjust: exact }
.balance h2 { margin-bottom: .75rem; font-size: 1rem; font-weight: 600 }
.balance strong { font-size: 2.25rem; line-height: 1.25 }
.balance .long { font-size: min(1.75rem, 6vw) }
.credit { color: var(--good) }
.multiline { white-space: pre-line }
.error { margin-top: 20vh; padding: 2rem 1.25rem; text-align: center }`;
