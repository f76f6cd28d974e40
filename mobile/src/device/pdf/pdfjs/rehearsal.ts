import { orderFor } from './orders';
import { paint, wipe } from './paint';
import type { Runtime } from './Runtime';

/** One line of a scan. pdf.js fetches the decoder, and probes for a canvas wider than 2,048. */
const SCAN = `BI /W 2056 /H 1 /BPC 1 /CS /G /F [/AHx /CCF] /DP [null <</K -1 /Columns 2056>>]
ID 80080080> EI`;
/** For a print colour, it fetches and prepares the colour profile. */
const SHAPE = '0 0 0 1 k 0 0 9 9 re f';
const CONTENT = `BT /F 9 Tf 1 1 Td [(Warm)-200(up)] TJ ET ${SHAPE} ${SCAN}`;

/** A page with a word, a shape and an image. pdf.js rebuilds the missing index. */
const SAMPLE = `%PDF-1.7
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 400 20]/Contents 4 0 R
  /Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
4 0 obj <</Length ${CONTENT.length}>> stream
${CONTENT}
endstream endobj
trailer <</Root 1 0 R>>`;

/** Paints a page that nobody sees, so that all three threads have compiled the code for it. */
export async function rehearse(runtime: Runtime): Promise<void> {
  const uri = URL.createObjectURL(new Blob([SAMPLE]));
  runtime.admit(uri);
  try {
    const order = orderFor(uri, 1, { width: 400, height: 20 });
    await runtime.use(uri, async (pdf) => {
      wipe((await paint(await pdf.getPage(1), order, new AbortController().signal)).canvas);
    });
  } finally {
    URL.revokeObjectURL(uri);
    await runtime.close(uri);
  }
}
