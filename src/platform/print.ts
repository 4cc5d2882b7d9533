import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { handOver } from './files';
import { deviceRegion } from './region';

// In points. iOS takes no margins from the page's styles.
const MARGINS = { top: 45, right: 40, bottom: 45, left: 40 };

const [A4, LETTER] = [
  { width: 595, height: 842 },
  { width: 612, height: 792 },
];
const LETTER_REGIONS = /^(US|CA|MX|PR|PH|CL|CO|VE|CR|GT|PA|DO|SV|NI|BZ)$/;

/** A PDF in the share sheet on a phone, from where it can be saved or printed; the print dialog in a browser. */
export async function printPage(name: string, html: string): Promise<void> {
  const paper = LETTER_REGIONS.test(deviceRegion ?? '') ? LETTER : A4;
  const { uri } = await printToFileAsync({ html, ...paper, margins: MARGINS });
  const pdf = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(pdf, { overwrite: true });
  await handOver({ name: pdf.name, source: pdf.uri }, 'application/pdf');
}
