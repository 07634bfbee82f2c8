export const passwordSheetCss = `
  body { margin: 10mm; font: 11pt sans-serif; }
  section { padding: 5mm; margin-top: -1px; border: 1px dashed; break-inside: avoid; }
  h2 { margin: 0; font-size: 13pt; }
  p { margin: 2mm 0 0; }
  code { font-size: 15pt; font-weight: bold; }
`;
