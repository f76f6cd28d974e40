import { printAsync } from 'expo-print';

/** How an iPad reports that its dialog was cancelled. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog, which can also save a PDF. */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== CANCELLED) throw error as Error;
  });
}
