import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { handOver } from './files';

// In points. iOS takes no margins from the page's styles.
const MARGINS = { top: 45, right: 40, bottom: 45, left: 40 };

/** A PDF in the share sheet on a phone, from where it can be saved or printed; the print dialog in a browser. */
export async function printPage(name: string, html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, margins: MARGINS });
  const pdf = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(pdf, { overwrite: true });
  await handOver({ name: pdf.name, source: pdf.uri }, 'application/pdf');
}
